"""The production entries as real processes on loopback, for fault tests and benchmarks."""
