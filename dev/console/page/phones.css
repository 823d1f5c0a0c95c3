.phone {
  display: grid;
  gap: 10px;
  scroll-margin: 40px;
  .actions > * {
    flex: 1;
    padding: 0 8px;
  }
}
.phone.call-colours {
  background: var(--background);
  color: var(--foreground);
  h3 {
    font-size: 17px;
  }
  /* Tall enough for a greeting, so that the keys stay put when it ends. */
  .earpiece {
    min-height: 92px;
    padding: 8px 12px;
    border-radius: 10px;
    background: var(--surface);
  }
  .earpiece .icon {
    color: var(--success-text);
  }
}

.earpiece {
  display: flex;
  align-items: center;
  gap: 10px;
  font-size: 13px;
  .icon {
    color: var(--tone-text, var(--muted-text));
  }
}

.keypad {
  display: grid;
  grid-template-columns: repeat(3, 1fr);
  gap: 6px;
  button {
    height: 38px;
    border-radius: 10px;
    background: var(--raised);
    font-size: 18px;
  }
  button:enabled:hover {
    background: var(--outline);
  }
}

.handset-line {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
  margin-top: 8px;
  padding: 6px 6px 6px 12px;
  border-radius: 12px;
  background: color-mix(in srgb, var(--tone) 10%, transparent);
  .earpiece {
    flex: 1 1 170px;
  }
  .button {
    height: 36px;
  }
}
