"""Background jobs. A row is the durable queue, and a broker message only tells a worker to look at it."""
