"""Pose buffering, resampling and smoothing. This package does not import bpy."""
