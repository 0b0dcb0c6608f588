"""Recording, storing, playing, smoothing and baking takes."""
