"""Live control of a camera, and the preservation of its original state."""
