"""Rate limits and the daily budget, shared by all replicas through PostgreSQL."""
