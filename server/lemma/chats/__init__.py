"""Chats and their stored messages."""
