.checkbox {
  display: grid;
  flex: none;
  place-items: center;
  width: var(--touch-target);
  height: var(--touch-target);
  outline: none;

  &:disabled {
    opacity: 0.3;
  }
  &:focus-visible .box {
    outline: var(--focus-ring);
    outline-offset: 2px;
  }
  &:enabled:hover .box {
    border-color: var(--primary);
  }
  &:not([aria-checked='false']) .box {
    border-color: var(--primary);
    background: var(--primary);
  }
}

.box {
  display: grid;
  place-items: center;
  width: 18px;
  height: 18px;
  border: 1.5px solid color-mix(in srgb, var(--text-secondary) 72%, transparent);
  border-radius: 5px;
  color: var(--on-primary);
}
