import math
import random
from dataclasses import replace

from phone_motion_tracker.blender.takes.library import get_take, list_takes
from phone_motion_tracker.network.messages import DeleteTake, StopTake
from phone_motion_tracker.network.replies import MissingPosesReply

from .scene_fixture import SceneTestCase, create_phone_rotation, get_take_fcurve, get_take_keys


def move_by_hand(elapsed_seconds):
    return {
        "position": (math.sin(7 * elapsed_seconds), 0, elapsed_seconds),
        "rotation": create_phone_rotation(40 * math.sin(5 * elapsed_seconds)),
    }


class RecoveryTestCase(SceneTestCase):
    def setUp(self):
        super().setUp()
        self.send_pose()

    def complete_take(self, take_id, poses):
        poses_by_number = {pose.sequence_number: replace(pose, take_id=take_id) for pose in poses}
        while isinstance(reply := self.stop_at(take_id, poses[-1]), MissingPosesReply):
            for first, last in reply.missing_ranges:
                self.controller.apply_poses([poses_by_number.pop(number) for number in range(first, last + 1)])
        return reply.take

    def stop_at(self, take_id, last_pose):
        return self.controller.run_command(StopTake(take_id, last_pose.sequence_number))


class PacketLossTest(RecoveryTestCase):
    def test_lists_the_missing_ranges(self):
        take_id = self.start_take()
        poses = self.create_poses()
        self.controller.apply_poses(poses[2:10] + poses[11:58])

        reply = self.stop_take(take_id)

        self.assertEqual(reply, MissingPosesReply([(1, 2), (11, 11), (59, 61)]))

    def test_writes_no_keys_while_poses_are_missing(self):
        take_id = self.start_take()
        self.controller.apply_poses(self.create_poses()[::2])

        self.stop_take(take_id)

        self.assertEqual(list_takes(), [])

    def test_records_the_same_keys_under_loss_duplication_and_reordering(self):
        clean_take_id = self.record_take(20, move_by_hand)
        take_id = self.start_take()
        poses = self.create_poses(20, move_by_hand)

        self.controller.apply_poses(random.Random(1).choices(poses, k=len(poses)))
        self.complete_take(take_id, poses)

        for channel in (("location", 0), ("location", 1), ("rotation_euler", 2)):
            self.assert_close(get_take_keys(take_id, *channel), get_take_keys(clean_take_id, *channel))

    def test_records_a_take_whose_every_pose_was_resent(self):
        self.controller.begin_control("other stream")
        take_id = self.start_take()

        self.complete_take(take_id, self.create_poses())

        self.assert_close(get_take_keys(take_id)[1][[0, -1]], (1, 2))

    def test_ignores_a_recenter_that_overtakes_the_stop_command(self):
        self.controller.begin_control("other stream")
        take_id = self.start_take()
        poses = self.create_poses(1, lambda seconds: {"position": (5 + seconds, 0, 0)})
        self.controller.apply_poses(poses)

        self.send_pose(recenter_count=1)
        self.complete_take(take_id, poses)

        self.assert_close(get_take_keys(take_id)[1][[0, -1]], (1, 2))

    def test_applies_a_recenter_that_the_start_command_overtakes(self):
        self.controller.begin_control("other stream")
        self.send_pose((5, 0, 0))

        take_id = self.record_take(1, lambda seconds: {"position": (seconds, 0, 0), "recenter_count": 1})

        self.assert_close(get_take_keys(take_id)[1][[0, -1]], (1, 2))

    def test_writes_a_take_that_still_waits_for_poses_when_the_next_one_starts(self):
        take_id = self.start_take()
        self.controller.apply_poses(self.create_poses()[::2])
        self.stop_take(take_id)

        self.start_take()

        self.assertEqual(get_take(take_id).frame_count, 25)


class InterruptionTest(RecoveryTestCase):
    def setUp(self):
        super().setUp()
        self.take_id = self.start_take()
        self.poses = self.create_poses(duration_seconds=2)
        self.controller.apply_poses(self.poses[:61])

    def test_writes_the_partial_take_when_the_connection_closes(self):
        self.controller.interrupt_take()

        self.assertEqual(get_take(self.take_id).frame_count, 25)
        self.assertEqual(self.controller.get_scene_state().interrupted_take_id, self.take_id)

    def test_assigns_the_partial_take_when_control_ends(self):
        self.controller.end_control()

        self.assert_location((2, 2, 3), frame=25)

    def test_writes_the_partial_take_when_another_stream_begins(self):
        self.controller.begin_control("other stream")

        self.assertEqual(get_take(self.take_id).frame_count, 25)

    def test_completes_the_same_take_after_reconnecting(self):
        self.controller.end_control()
        self.controller.begin_control("stream")

        take = self.complete_take(self.take_id, self.poses)

        self.assertEqual((take.frame_count, len(list_takes())), (49, 1))
        self.assert_close(get_take_keys(self.take_id)[1][-1], 3)

    def test_completes_the_take_in_place_after_the_phone_moved_while_disconnected(self):
        self.controller.begin_control("stream")
        self.send_pose((9, 0, 0))

        self.complete_take(self.take_id, self.poses)

        self.assert_close(get_take_keys(self.take_id)[1][[0, -1]], (1, 3))

    def test_adds_no_live_poses_to_an_interrupted_take(self):
        self.controller.interrupt_take()
        self.controller.apply_poses(self.poses[61:])

        reply = self.controller.run_command(StopTake(self.take_id))

        self.assertEqual(reply.take.frame_count, 25)

    def test_keeps_a_newer_take_active_when_completing(self):
        self.controller.interrupt_take()
        newer_take_id = self.record_take()

        self.complete_take(self.take_id, self.poses)

        self.assertEqual(self.controller.get_scene_state().active_take_id, newer_take_id)

    def test_keeps_the_smoothing_when_completing(self):
        self.controller.interrupt_take()
        self.smooth_take(self.take_id, 0.5)

        take = self.complete_take(self.take_id, self.poses)

        self.assertEqual((take.frame_count, take.smoothing_strength), (49, 0.5))

    def test_keeps_a_partial_take_that_the_artist_edited(self):
        self.controller.interrupt_take()
        get_take_fcurve(self.take_id).keyframe_points[5].co.y = 99

        self.complete_take(self.take_id, self.poses)

        self.assertEqual(get_take_keys(self.take_id)[1][5], 99)

    def test_does_not_recreate_a_deleted_partial_take(self):
        self.controller.interrupt_take()
        self.controller.run_command(DeleteTake(self.take_id))

        with self.assert_error_code("take_not_found"):
            self.complete_take(self.take_id, self.poses)


class TakeLimitTest(SceneTestCase):
    def test_saves_a_take_by_itself_at_30_minutes(self):
        take_id = self.start_take()

        self.controller.apply_poses([self.create_pose(rate_hz=1) for _ in range(31 * 60)])

        self.assertEqual(get_take(take_id).frame_count, 30 * 60 * 24 + 1)
