/** The server needs METRICS_PORT. */
export async function scrapeMetrics({ metricsPort }) {
  return (await fetch(`http://127.0.0.1:${metricsPort}/metrics`)).text();
}

/** Returns the value of one series, or 0 if it has no sample. */
export async function readMetric(server, seriesName) {
  const lines = (await scrapeMetrics(server)).split('\n');
  const sample = lines.find(line => line.startsWith(`${seriesName} `));
  return Number(sample?.slice(seriesName.length) ?? 0);
}
