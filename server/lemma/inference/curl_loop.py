"""Runs a thread's libcurl transfers.

It uses libcurl's socket API, since `CurlMulti.select` ignores descriptors above 1023.
"""

import math
import selectors
import time

import pycurl

_SELECTOR_EVENTS = {
    pycurl.POLL_IN: selectors.EVENT_READ,
    pycurl.POLL_OUT: selectors.EVENT_WRITE,
    pycurl.POLL_INOUT: selectors.EVENT_READ | selectors.EVENT_WRITE,
}
# Makes libcurl find out by itself what a socket is ready for.
_UNSPECIFIED_EVENTS = 0


class _EventSources:
    """The sockets and the timer for which libcurl waits."""

    def __init__(self) -> None:
        self.selector = selectors.PollSelector()
        self.timer_deadline = math.inf

    def update_socket(self, poll_mode: int, descriptor: int, *_: object) -> None:
        if descriptor in self.selector.get_map():
            self.selector.unregister(descriptor)
        if events := _SELECTOR_EVENTS.get(poll_mode):
            self.selector.register(descriptor, events)

    def update_timer(self, timeout_ms: int) -> None:
        self.timer_deadline = math.inf if timeout_ms < 0 else time.monotonic() + timeout_ms / 1000


class CurlLoop:
    """`multi` keeps its connections and parsed CA certificates for the next transfer."""

    def __init__(self) -> None:
        self._sources = _EventSources()
        self.multi = pycurl.CurlMulti()
        self.multi.setopt(pycurl.M_SOCKETFUNCTION, self._sources.update_socket)
        self.multi.setopt(pycurl.M_TIMERFUNCTION, self._sources.update_timer)

    def process_events(self, max_wait_seconds: float) -> bool:
        """Advance the transfers. Return False if no event occurred within `max_wait_seconds`."""
        sources = self._sources
        wait_seconds = min(max_wait_seconds, sources.timer_deadline - time.monotonic())
        descriptors = [key.fd for key, _ in sources.selector.select(wait_seconds)]
        if time.monotonic() >= sources.timer_deadline:
            sources.timer_deadline = math.inf
            descriptors.append(pycurl.SOCKET_TIMEOUT)
        for descriptor in descriptors:
            self.multi.socket_action(descriptor, _UNSPECIFIED_EVENTS)
        return bool(descriptors)
