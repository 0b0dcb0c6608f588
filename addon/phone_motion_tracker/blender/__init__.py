"""Everything that uses bpy."""
