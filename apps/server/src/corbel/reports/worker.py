"""The subprocess that runs typst, which retains its memory. `corbel.reports.rendering` starts it.

It imports neither FastAPI nor SQLAlchemy, which keeps its start-up short.
"""

import json
import os
import shutil
import sys
import time
from importlib.resources import files
from pathlib import Path
from threading import Thread

import typst

from corbel.reports.image_conversion import convert_images
from corbel.reports.job import JOB_FILE_NAME, OUTPUT_FILE_NAME, Job

TEMPLATE_DIRECTORY = Path(__file__).parent / "templates"
FONT_PACKAGE = "fontpkg_inter"
NICENESS_INCREMENT = 5
CANCELLATION_POLL_SECONDS = 0.1
MISSING_GLYPH_MESSAGE = "could not be displayed"


def prepare_inputs(job: Job, directory: Path) -> dict[str, str]:
    """Write the templates and images to `directory`, typst's root, and return its `sys_inputs`."""
    for path in TEMPLATE_DIRECTORY.iterdir():
        shutil.copyfile(path, directory / path.name)
    aspect_ratios = convert_images(job["images"], directory)
    return {"data": json.dumps(job["data"]), "aspect_ratios": json.dumps(aspect_ratios)}


def compile_document(template_path: Path, inputs: dict[str, str], fonts: typst.Fonts) -> bool:
    """Write the PDF beside `template_path`, and return whether any character lacks a glyph."""
    compiler = typst.Compiler(template_path, font_paths=fonts)
    output_path = template_path.with_name(OUTPUT_FILE_NAME)
    try:
        # PDF/A suits records, and it is the only mode in which typst reports a missing glyph.
        compiler.compile(output=output_path, sys_inputs=inputs, pdf_standards="a-2b")
    except typst.TypstError as error:
        has_missing_glyphs = MISSING_GLYPH_MESSAGE in error.diagnostic
        notice_input = {"has_missing_glyphs": json.dumps(has_missing_glyphs)}
        compiler.compile(output=output_path, sys_inputs=inputs | notice_input)
        return has_missing_glyphs
    return False


def load_fonts(include_system_fonts: bool = True) -> typst.Fonts:
    return typst.Fonts(include_system_fonts, font_paths=[str(files(FONT_PACKAGE))])


def exit_on_cancellation(job_path: Path) -> None:
    """End the process once `job_path` is gone: a cancelled request removes its directory."""
    while job_path.exists():
        time.sleep(CANCELLATION_POLL_SECONDS)
    # The main thread is inside typst, where no exception reaches it.
    os._exit(1)


def run_job(directory: Path) -> None:
    job_path = directory / JOB_FILE_NAME
    Thread(target=exit_on_cancellation, args=[job_path], daemon=True).start()
    job: Job = json.loads(job_path.read_text())
    inputs = prepare_inputs(job, directory)
    has_missing_glyphs = compile_document(directory / job["template"], inputs, load_fonts())
    json.dump({"has_missing_glyphs": has_missing_glyphs}, sys.stdout)


if __name__ == "__main__":
    os.nice(NICENESS_INCREMENT)
    run_job(Path(sys.argv[1]))
