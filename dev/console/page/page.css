@import './controls.css';
@import './phones.css';

@font-face {
  font-family: Inter;
  font-weight: 400;
  src: url('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf');
}
@font-face {
  font-family: Inter;
  font-weight: 600;
  src: url('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf');
}
@font-face {
  font-family: Inter;
  font-weight: 700;
  src: url('@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf');
}

* {
  box-sizing: border-box;
  margin: 0;
}
:root {
  color-scheme: light dark;
}
body {
  background: var(--background);
  color: var(--foreground);
  font:
    14px/1.4 Inter,
    sans-serif;
  overflow-wrap: anywhere;
}
h3,
b {
  font-weight: 600;
}
h3 {
  font-size: 14px;
}
a {
  color: var(--primary-text);
  font-weight: 600;
}
.detail,
time {
  color: var(--muted-text);
  font-size: 13px;
  font-weight: 400;
}
time {
  font-size: 12px;
  font-variant-numeric: tabular-nums;
  white-space: nowrap;
}

.masthead,
.masthead-end {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 12px;
}
.masthead {
  padding: 10px 20px;
  border-bottom: 1px solid var(--border);
  background: var(--surface);
  img {
    width: 34px;
    border-radius: 9px;
  }
  h1 {
    margin-right: 8px;
    font-size: 20px;
  }
  h1 span {
    color: var(--muted-text);
    font-weight: 400;
  }
}
.masthead-end {
  margin-left: auto;
  column-gap: 20px;
}

main {
  max-width: 1440px;
  margin: auto;
  padding: 8px 20px 32px;
}
.columns {
  display: grid;
  grid-template-columns: 360px minmax(0, 1fr) 300px;
  gap: 0 20px;
  align-items: start;
}
section {
  margin-top: 8px;
}
.section-head {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  column-gap: 12px;
  min-height: 36px;
  h2 {
    color: var(--muted-text);
    font-size: 11px;
    letter-spacing: 0.08em;
    text-transform: uppercase;
  }
}
.card {
  padding: 14px;
  border: 1px solid var(--border);
  border-radius: 14px;
  background: var(--surface);
}
.card + .card {
  margin-top: 10px;
}
.list {
  padding: 0;
  list-style: none;
  > li {
    padding: 10px 14px;
  }
  > li + li {
    border-top: 1px solid var(--border);
  }
}
.scrolling {
  max-height: 290px;
  overflow-y: auto;
}
.row {
  display: flex;
  align-items: center;
  gap: 10px;
}
.grow {
  flex: 1;
  min-width: 0;
}
.wrapping {
  flex-wrap: wrap;
  justify-content: end;
  row-gap: 0;
  .grow {
    flex-basis: 170px;
  }
}
.empty {
  display: grid;
  justify-items: center;
  gap: 6px;
  padding: 22px;
  color: var(--muted-text);
  text-align: center;
  .icon {
    font-size: 28px;
  }
}
.mail-text {
  margin-top: 6px;
  white-space: pre-wrap;
}

.guide {
  display: grid;
  grid-template-columns: 1.5fr repeat(4, 1fr);
  gap: 4px;
  padding: 6px;
  list-style: none;
  li {
    display: flex;
    gap: 10px;
    padding: 8px 10px;
    border-radius: 10px;
  }
  li[aria-current] {
    background: color-mix(in srgb, var(--primary) 8%, transparent);
  }
}

/* Half a screen, with the app on the other half. */
@media (width < 1150px) {
  .columns {
    grid-template-columns: 330px minmax(0, 1fr);
    grid-template-rows: auto 1fr;
  }
  .columns > :nth-child(2) {
    grid-row: span 2;
  }
  .guide {
    display: flex;
    flex-wrap: wrap;
  }
  .guide li[aria-current] {
    flex: 1 1 240px;
  }
  .guide li:not([aria-current]) p {
    display: none;
  }
}

@media (width < 740px) {
  .columns {
    display: block;
  }
  .masthead-end {
    margin-left: 0;
  }
}
