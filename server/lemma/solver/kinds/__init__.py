"""One module per problem kind: each turns a `Request` into a verified `Outcome`."""
