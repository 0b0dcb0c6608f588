"""A reference to a data-block that is safe to keep between polls."""

import bpy


class IdReference:
    """Undo invalidates Python references and can change the address; renaming changes the name. One of them remains."""

    def __init__(self, data_block: bpy.types.ID) -> None:
        self.name: str = data_block.name
        self._address: int = data_block.as_pointer()

    def resolve(self, collection: bpy.types.bpy_prop_collection) -> bpy.types.ID | None:
        data_block = collection.get(self.name)
        if data_block is None or data_block.as_pointer() != self._address:
            data_block = next((item for item in collection if item.as_pointer() == self._address), data_block)
        if data_block is not None:
            self.name, self._address = data_block.name, data_block.as_pointer()
        return data_block
