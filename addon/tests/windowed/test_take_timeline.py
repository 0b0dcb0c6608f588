import time

import bpy
from phone_motion_tracker.blender.takes.library import get_take
from phone_motion_tracker.network.messages import PlayTake

from .preview_fixture import wait_until
from .take_fixture import WindowedSceneTestCase


class RecordingTimelineTest(WindowedSceneTestCase):
    def test_plays_past_the_end_of_the_frame_range(self):
        self.scene.frame_end = 3

        self.start_take()

        yield from wait_until(lambda: self.scene.frame_current > 6)
        self.assertEqual(self.scene.frame_end, 3)

    def test_skips_frames_to_stay_in_real_time(self):
        visited_frames = set()

        def evaluate_slowly(scene):
            visited_frames.add(scene.frame_current)
            time.sleep(0.2)

        bpy.app.handlers.frame_change_post.append(evaluate_slowly)
        self.addCleanup(bpy.app.handlers.frame_change_post.remove, evaluate_slowly)

        self.start_take()

        yield from wait_until(lambda: self.scene.frame_current > 24)
        self.assertLess(len(visited_frames), 12)

    def test_stops_at_the_start_frame(self):
        self.scene.frame_set(40)
        take_id = self.start_take()
        self.controller.apply_poses(self.create_poses())
        yield from wait_until(lambda: self.scene.frame_current > 42)

        self.stop_take(take_id)

        yield
        self.assertEqual((self.scene.frame_current, self.window.screen.is_animation_playing), (40, False))

    def test_keeps_playing_when_the_artist_had_started_playback(self):
        self.call_operator(bpy.ops.screen.animation_play)

        self.start_take()

        self.assertTrue(self.window.screen.is_animation_playing)


class ReviewTimelineTest(WindowedSceneTestCase):
    def test_loops_over_the_frames_of_the_take(self):
        self.scene.frame_set(300)
        take_id = self.record_take(duration_seconds=0.25)
        visited_frames = []
        bpy.app.handlers.frame_change_post.append(lambda scene: visited_frames.append(scene.frame_current))
        self.addCleanup(bpy.app.handlers.frame_change_post.pop)

        self.controller.run_command(PlayTake(take_id))

        yield from wait_until(lambda: len(visited_frames) > 15)
        self.assertLessEqual(set(visited_frames), set(range(300, 307)))

    def test_reports_a_pause_from_blenders_own_controls(self):
        self.controller.run_command(PlayTake(self.record_take()))

        self.call_operator(bpy.ops.screen.animation_cancel)

        self.assertTrue(self.controller.get_scene_state().playback.paused)


class BackgroundWorkTest(WindowedSceneTestCase):
    def test_bakes_from_the_panel_without_a_server(self):
        take_id = self.record_take()
        self.controller.end_control()

        self.call_operator(bpy.ops.phone_motion_tracker.bake_take, take_id=take_id)

        baked_camera = yield from wait_until(lambda: get_take(take_id).baked_camera)
        self.assert_location((2, 2, 3), frame=25, camera=baked_camera)

    def test_gives_a_render_thread_the_active_take_while_live(self):
        self.record_take()
        rendered_locations = self.prepare_render()
        bpy.context.preferences.view.render_display_type = "NONE"

        def poll_until_rendered():
            self.send_pose((0, 5, 0))
            self.controller.update()
            return not bpy.app.is_job_running("RENDER")

        self.send_pose((0, 5, 0))
        self.call_operator(bpy.ops.render.render, "INVOKE_DEFAULT", animation=True)

        yield from wait_until(poll_until_rendered)
        self.assert_close(rendered_locations[25], (2, 2, 3))
