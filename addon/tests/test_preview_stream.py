import base64
import json
import unittest
from itertools import pairwise

from phone_motion_tracker.network.preview_stream import PreviewStream

from .fake_preview_source import FakePreviewSource


class PreviewStreamTest(unittest.TestCase):
    def setUp(self):
        self.source = FakePreviewSource()
        self.stream = PreviewStream(self.source)
        self.now_seconds = 1000.0
        self.messages = []
        self.send_times = []
        self.stream.start(960, self.receive_message)

    def receive_message(self, text):
        self.messages.append(json.loads(text))
        self.send_times.append(self.now_seconds)

    def advance_time(self, duration_seconds, is_moving=True, is_acknowledging=True, poll_interval_seconds=0.004):
        for _ in range(round(duration_seconds / poll_interval_seconds)):
            self.now_seconds += poll_interval_seconds
            if is_moving:
                self.source.jpeg = f"view at {self.now_seconds}".encode()
            self.stream.poll(self.now_seconds)
            if is_acknowledging and self.messages:
                self.stream.acknowledge_frame(self.messages[-1]["frameId"])

    def get_images(self):
        return [base64.b64decode(message["jpegBase64"]) for message in self.messages]

    def test_sends_the_jpeg_as_base64(self):
        self.source.jpeg = b"\xff\xd8\xff"

        self.advance_time(0.01, is_moving=False)

        expected = {"t": "preview_frame", "frameId": 1, "width": 960, "height": 540, "jpegBase64": "/9j/"}
        self.assertEqual(self.messages, [expected])

    def test_sends_30_frames_a_second_at_any_poll_rate(self):
        for poll_interval_seconds in (0.004, 0.007, 1 / 60):
            with self.subTest(poll_interval_seconds=poll_interval_seconds):
                self.messages.clear()

                self.advance_time(10, poll_interval_seconds=poll_interval_seconds)

                self.assertAlmostEqual(len(self.messages), 300, delta=2)

    def test_pauses_for_as_long_as_an_expensive_frame_took(self):
        self.source.render_seconds = 0.2

        self.advance_time(0.3)

        self.assertAlmostEqual(self.send_times[1] - self.send_times[0], 0.2, delta=0.01)

    def test_draws_and_sends_only_two_frames_without_an_acknowledgement(self):
        self.advance_time(60, is_acknowledging=False)

        self.assertEqual((self.source.draw_count, len(self.messages)), (2, 2))

    def test_sends_the_newest_view_after_a_late_acknowledgement(self):
        self.advance_time(5, is_acknowledging=False)
        self.source.jpeg = b"newest view"

        self.stream.acknowledge_frame(1)
        self.advance_time(5, is_moving=False, is_acknowledging=False)

        self.assertEqual(self.get_images()[2:], [b"newest view"])

    def test_an_acknowledgement_covers_earlier_frames(self):
        self.advance_time(1, is_acknowledging=False)

        self.stream.acknowledge_frame(2)
        self.advance_time(1, is_acknowledging=False)

        self.assertEqual(len(self.messages), 4)

    def test_ignores_an_acknowledgement_of_an_unsent_frame(self):
        self.stream.acknowledge_frame(1000)
        self.advance_time(1, is_acknowledging=False)

        self.assertEqual(len(self.messages), 2)

    def test_repeats_an_unchanged_view_every_second_without_drawing_it(self):
        self.advance_time(10, is_moving=False)

        self.assertLess(max(end - start for start, end in pairwise([*self.send_times, self.now_seconds])), 1)
        self.assertEqual(self.source.draw_count, 1)

    def test_repeats_nothing_while_there_is_an_issue(self):
        self.advance_time(0.1, is_moving=False)

        self.source.issue = "no_3d_view"
        self.advance_time(5)

        self.assertEqual(len(self.messages), 1)

    def test_reports_the_issue_of_the_source(self):
        self.source.issue = "no_camera"

        self.assertEqual(self.stream.get_issue(), "no_camera")

    def test_reports_no_issue_when_stopped(self):
        self.source.issue = "no_camera"

        self.stream.stop()

        self.assertIsNone(self.stream.get_issue())

    def test_draws_nothing_when_stopped(self):
        self.stream.stop()
        self.advance_time(1)

        self.assertEqual((self.source.long_side_pixels, self.source.draw_count), (None, 0))

    def test_a_restart_does_not_wait_for_earlier_frames(self):
        self.advance_time(1, is_acknowledging=False)

        self.stream.start(640, self.receive_message)
        self.advance_time(1, is_acknowledging=False)

        frames = [(message["frameId"], message["width"]) for message in self.messages]
        self.assertEqual(frames, [(1, 960), (2, 960), (3, 640), (4, 640)])
