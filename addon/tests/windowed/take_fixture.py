import bpy

from ..scene_fixture import SceneTestCase


class WindowedSceneTestCase(SceneTestCase):
    def clear_file(self):
        super().clear_file()
        # Software rendering of a 3D view would dominate the run time.
        self.area = next(area for area in self.window.screen.areas if area.type == "VIEW_3D")
        self.area.type = "INFO"

    @property
    def window(self):
        return bpy.context.window_manager.windows[0]

    def call_operator(self, operator, *arguments, **properties):
        with bpy.context.temp_override(window=self.window):
            operator(*arguments, **properties)
