"""Bytecode caching for pytest's workers and subprocesses, enabled before the tests' imports.

Poetry installs no bytecode. Under PYTHONDONTWRITEBYTECODE, each process would compile every
dependency again.
"""

import os
import sys

os.environ.pop("PYTHONDONTWRITEBYTECODE", None)
sys.dont_write_bytecode = False
