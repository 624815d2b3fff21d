"""Subscriptions, and the plan that follows from them."""
