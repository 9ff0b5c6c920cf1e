"""The language model that writes the themes and cues of a plan."""
