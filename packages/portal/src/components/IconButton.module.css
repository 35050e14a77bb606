.button {
  display: grid;
  flex: none;
  place-items: center;
  width: var(--touch-target);
  height: var(--touch-target);
  border-radius: var(--radius-control);
  color: var(--text-secondary);
  outline-offset: -2px;

  &[aria-disabled='true'] {
    cursor: default;
    opacity: 0.35;
  }
  &[aria-disabled='false']:is(:hover, :active) {
    background: var(--hover-tint);
    color: var(--text);
  }
}
