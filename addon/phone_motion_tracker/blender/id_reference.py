"""A reference to a data-block that is safe to keep between polls."""

from typing import ClassVar

import bpy


class IdReference:
    """Blender invalidates a Python reference when its data-block is deleted, but not reliably on undo."""

    _current_generation: ClassVar[int] = 0

    @classmethod
    def invalidate_all(cls) -> None:
        """Make each reference look its data-block up again, after undo or redo."""
        cls._current_generation += 1

    def __init__(self, data_block: bpy.types.ID) -> None:
        self.name: str = data_block.name
        self._address: int = data_block.as_pointer()
        self._data_block = data_block
        self._generation = self._current_generation

    def find_data_block(self, collection: bpy.types.bpy_prop_collection) -> bpy.types.ID | None:
        """collection is the data-block's collection in bpy.data."""
        if self._generation != self._current_generation:
            self._generation = self._current_generation
            # Undoing a rename keeps the address, and undoing a deletion keeps the name.
            items_at_address = (item for item in collection if item.as_pointer() == self._address)
            self._data_block = next(items_at_address, None) or collection.get(self.name)
        if self._data_block is not None:
            try:
                self.name, self._address = self._data_block.name, self._data_block.as_pointer()
            except ReferenceError:
                self._data_block, self._address = None, 0
        return self._data_block
