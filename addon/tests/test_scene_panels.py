import bpy
from phone_motion_tracker.blender.camera.panel import PHONE_MOTION_TRACKER_PT_camera
from phone_motion_tracker.blender.takes.panel import PHONE_MOTION_TRACKER_PT_takes

from .panel_fixture import draw_panel, get_text
from .scene_fixture import SceneTestCase, animate_property


class CameraPanelTest(SceneTestCase):
    def get_panel_text(self):
        return get_text(draw_panel(PHONE_MOTION_TRACKER_PT_camera))

    def test_reports_a_camera_in_a_hidden_collection(self):
        collection = bpy.data.collections.new("Rig")
        self.scene.collection.children.link(collection)
        collection.objects.link(self.camera)
        self.scene.collection.objects.unlink(self.camera)

        bpy.context.view_layer.layer_collection.children["Rig"].hide_viewport = True

        self.assertIn("hidden", self.get_panel_text())

    def test_does_not_report_a_camera_that_only_one_3d_view_omits(self):
        area = next(area for area in bpy.context.screen.areas if area.type == "VIEW_3D")

        area.spaces.active.show_object_viewport_camera = False

        with bpy.context.temp_override(area=area):
            self.assertNotIn("hidden", self.get_panel_text())

    def test_says_that_nla_tracks_are_off_while_live(self):
        action = animate_property(self.camera, "location", {1: (0, 0, 0), 11: (1, 0, 0)})
        self.camera.animation_data.nla_tracks.new().strips.new("Blocking", 1, action)

        self.send_pose()

        self.assertIn("NLA tracks are off", self.get_panel_text())


class TakesPanelTest(SceneTestCase):
    def test_names_the_camera_and_frame_count_of_the_newest_take(self):
        self.record_take()

        self.assertIn("Camera, 25 frames", get_text(draw_panel(PHONE_MOTION_TRACKER_PT_takes)))
