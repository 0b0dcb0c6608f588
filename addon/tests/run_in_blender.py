"""Runs the unittest modules that are named after `--`. scripts/runAddonTests.ts starts this inside Blender.

A windowed test method can be a generator. Each `yield` returns to Blender's event loop, so that timers and draw
handlers run. Such a test gets setUp, tearDown and addCleanup, but no class or module fixtures.
"""

import inspect
import json
import sys
import unittest
from pathlib import Path

import bpy

EVENT_LOOP_INTERVAL_SECONDS = 0.005


def iterate_tests(suite):
    for test in suite:
        if isinstance(test, unittest.TestSuite):
            yield from iterate_tests(test)
        else:
            yield test


def get_test_method(test):
    return getattr(test, test.id().rpartition(".")[2], None)


def run_generator_test(test):
    """Drive `test` through the event loop, and return a test case that reports its outcome."""
    error = None
    try:
        test.setUp()
        try:
            yield from get_test_method(test)()
        finally:
            test.tearDown()
    except Exception as raised_error:
        error = raised_error
    cleanups_succeeded = test.doCleanups()

    def report_outcome():
        if error is not None:
            raise error
        test.assertTrue(cleanups_succeeded, "a cleanup function raised an exception")

    report_outcome.__name__ = test.id()
    return unittest.FunctionTestCase(report_outcome)


def run_tests(module_names):
    suite = unittest.TestSuite()
    for test in iterate_tests(unittest.defaultTestLoader.loadTestsFromNames(module_names)):
        is_generator = inspect.isgeneratorfunction(get_test_method(test))
        suite.addTest((yield from run_generator_test(test)) if is_generator else test)
    result = unittest.TextTestRunner().run(suite)

    # Each failed subTest has its own entry, whose test_case is the test that contains it.
    failed_ids = {getattr(test, "test_case", test).id() for test, _ in result.failures + result.errors}
    passed_count = max(result.testsRun - len(result.skipped) - len(failed_ids), 0)
    print("\nTEST_RESULT", json.dumps({"passedCount": passed_count, "failedCount": len(failed_ids)}), flush=True)


def run_in_event_loop(steps):
    def run_until_quit():
        try:
            for _ in steps:
                yield EVENT_LOOP_INTERVAL_SECONDS
        finally:
            with bpy.context.temp_override(window=bpy.context.window_manager.windows[0]):
                bpy.ops.wm.quit_blender()

    bpy.context.preferences.view.show_splash = False
    intervals = run_until_quit()
    bpy.app.timers.register(lambda: next(intervals, None), persistent=True)


if __name__ == "__main__":
    sys.path.insert(0, str(Path(__file__).parent.parent))
    test_steps = run_tests(sys.argv[sys.argv.index("--") + 1 :])
    if bpy.app.background:
        list(test_steps)
    else:
        run_in_event_loop(test_steps)
