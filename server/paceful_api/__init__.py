"""The Paceful plan server."""
