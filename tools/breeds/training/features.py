"""Runs the converted backbone over photos, so that the head learns from what a phone computes."""

from pathlib import Path
from random import Random

import numpy as np
import tensorflow as tf
from joblib import Parallel, delayed
from PIL import Image

from views import plain_view, varied_view


def extract(backbone: bytes, photos: list[Path], view: int, jobs: int) -> np.ndarray:
    """One row for each photo. View 0 is the plain one; any other number seeds a variation."""
    shares = np.array_split(photos, jobs)
    rows = Parallel(jobs)(delayed(_extract_share)(backbone, share, view) for share in shares)
    return np.concatenate(rows)


def _extract_share(backbone, photos, view):
    interpreter = tf.lite.Interpreter(model_content=backbone, num_threads=1)
    interpreter.allocate_tensors()
    [source], [result] = interpreter.get_input_details(), interpreter.get_output_details()
    rows = []
    for path in photos:
        photo = Image.open(path).convert("RGB")
        square = varied_view(photo, Random(f"{path.name} {view}")) if view else plain_view(photo)
        interpreter.set_tensor(source["index"], np.asarray(square)[np.newaxis])
        interpreter.invoke()
        rows.append(interpreter.get_tensor(result["index"]))
    return np.concatenate(rows)
