"""Change notifications to a user's devices, over Socket.IO."""
