"""Sockets, message validation and authorization. This package does not import bpy."""
