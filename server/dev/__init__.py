"""Development tooling: the dev entry point and its stand-ins. Not part of a release."""
