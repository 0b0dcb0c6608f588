from phone_motion_tracker.network.preview_stream import PreviewFrame


class FakePreviewSource:
    """Draws `jpeg` when a frame is requested, unless that image is already drawn."""

    def __init__(self):
        self.jpeg = b"first view"
        self.issue = None
        self.render_seconds = 0.001
        self.long_side_pixels = None
        self.draw_count = 0
        self._drawn_jpeg = None
        self._frame = None

    def start(self, long_side_pixels):
        self.long_side_pixels = long_side_pixels

    def stop(self):
        self.long_side_pixels = self._drawn_jpeg = self._frame = None

    def get_issue(self):
        return self.issue

    def request_frame(self):
        if self.issue is None and self.jpeg != self._drawn_jpeg:
            self.draw_count += 1
            self._drawn_jpeg = self.jpeg
            height = self.long_side_pixels * 9 // 16
            self._frame = PreviewFrame(self.long_side_pixels, height, self.jpeg, self.render_seconds)

    def pop_frame(self):
        frame, self._frame = self._frame, None
        return frame
