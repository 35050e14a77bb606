.spinner {
  animation: spin 900ms linear infinite;
}

@keyframes spin {
  to {
    rotate: 1turn;
  }
}
