@font-face {
  font-family: Icons;
  src: url('@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/MaterialIcons.ttf');
}

.icon {
  flex: none;
  font: 18px/1 Icons;
  white-space: nowrap;
  &::before {
    content: attr(data-name);
  }
}

button,
input,
select {
  color: inherit;
  font: inherit;
}
button,
select,
summary,
.choice {
  cursor: pointer;
}
button {
  padding: 0;
  border: 0;
  background: none;
}
button:disabled {
  opacity: 0.4;
  cursor: default;
}
:is(button:enabled, .button):active {
  opacity: 0.7;
}
:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

select,
input:not([type='radio']) {
  max-width: 100%;
  height: 40px;
  padding: 0 10px;
  border: 1px solid var(--outline);
  border-radius: 10px;
  background: var(--surface);
  font-weight: 400;
}
select.quiet {
  height: 32px;
  padding: 0 4px;
  border: 0;
  color: var(--tone-text, var(--muted-text));
  font-size: 12px;
  text-align: right;
}

.actions {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}
.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 6px;
  height: 40px;
  padding: 0 14px;
  border-radius: 10px;
  background: var(--tone-solid, var(--muted-solid));
  color: var(--tone-ink, var(--on-solid));
  font-weight: 600;
  text-decoration: none;
  white-space: nowrap;
}
.chip {
  height: 32px;
  padding: 0 11px;
  border-radius: 16px;
  background: var(--raised);
  font-size: 12px;
  font-weight: 600;
  &[aria-pressed='true'] {
    background: var(--primary-solid);
    color: var(--on-solid);
  }
}

.switch {
  position: relative;
  display: inline-flex;
  align-items: center;
  gap: 8px;
  min-height: 32px;
  font-size: 13px;
  &::before {
    content: '';
    width: 32px;
    height: 20px;
    border-radius: 10px;
    background: var(--outline);
  }
  &::after {
    content: '';
    position: absolute;
    left: 2px;
    width: 16px;
    height: 16px;
    border-radius: 50%;
    background: var(--on-solid);
  }
  &[aria-checked='true']::before {
    background: var(--primary-solid);
  }
  &[aria-checked='true']::after {
    left: 14px;
  }
}

.copyable {
  display: inline-flex;
  align-items: center;
  gap: 5px;
  color: var(--foreground);
  font-weight: 600;
  user-select: text;
  .icon {
    color: var(--muted-text);
    font-size: 14px;
  }
}
.code {
  color: var(--primary-text);
  font-size: 26px;
  font-weight: 700;
  letter-spacing: 0.12em;
  font-variant-numeric: tabular-nums;
}
summary {
  min-height: 24px;
}

.badge,
.banner,
.avatar,
.step-mark {
  background: color-mix(in srgb, var(--tone) 10%, transparent);
  color: var(--tone-text);
  font-weight: 600;
}
.badge {
  margin-left: 2px;
  padding: 2px 7px;
  border-radius: 8px;
  font-size: 11px;
  white-space: nowrap;
}
.banner {
  padding: 10px 12px;
  border-radius: 10px;
}
.avatar,
.step-mark {
  display: grid;
  flex: none;
  place-items: center;
  width: 36px;
  height: 36px;
  border-radius: 50%;
  font-size: 13px;
}
.step-mark {
  width: 26px;
  height: 26px;
}
[aria-current] .step-mark {
  background: var(--tone-solid);
  color: var(--tone-ink);
}

.form {
  display: grid;
  gap: 12px;
  > label,
  fieldset {
    display: grid;
    gap: 6px;
    min-width: 0;
    padding: 0;
    border: 0;
    font-weight: 600;
  }
  legend {
    margin-bottom: 6px;
    padding: 0;
  }
}
.choice {
  display: flex;
  align-items: center;
  gap: 10px;
  padding: 6px 10px;
  border: 1px solid var(--border);
  border-radius: 10px;
  accent-color: var(--primary);
  b {
    display: block;
  }
  &:has(:checked) {
    border-color: var(--primary);
    background: color-mix(in srgb, var(--primary) 6%, transparent);
  }
}
