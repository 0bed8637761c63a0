"""Trains the breed model and writes it where the app bundles it."""

import argparse
from pathlib import Path

import numpy as np
import tensorflow as tf
from sklearn.metrics import classification_report

import head
from convert import to_tflite
from features import extract
from network import Backbone

BUNDLED_MODEL = Path(__file__).parents[3] / "apps/mobile/assets/breeds.tflite"
VIEWS = 5


def read_arguments():
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("folder", type=Path, help="holds a subfolder of .jpg photos for each class")
    parser.add_argument("--output", type=Path, default=BUNDLED_MODEL)
    parser.add_argument("--jobs", type=int, default=1, help="processor cores to use")
    return parser.parse_args()


def look_at(photos, backbone, jobs):
    views = []
    for view in range(VIEWS):
        print(f"Looking at {len(photos)} photos, view {view + 1} of {VIEWS}", flush=True)
        views.append(extract(backbone, photos, view, jobs))
    return np.stack(views)


def train_head(views, labels, classes):
    """The kernel and bias of the last layer, with the temperature folded in."""
    weights = head.weigh(labels, classes.index("domestic"))
    logits = head.held_out_logits(views, labels, weights)
    temperature = head.fit_temperature(logits, labels, weights)
    print(classification_report(labels, logits.argmax(axis=1), target_names=classes, digits=3))
    print(f"Cross-validated on the training photos. Temperature: {temperature:.2f}")
    fitted = head.fit(views, labels, weights)
    return np.float32(fitted.coef_.T / temperature), np.float32(fitted.intercept_ / temperature)


def main():
    arguments = read_arguments()
    photos = sorted(arguments.folder.glob("*/*.jpg"))
    names = {photo.parent.name for photo in photos}
    if not names > {"domestic", "not_a_cat"}:
        raise SystemExit(f"{arguments.folder} needs domestic/, not_a_cat/ and a folder a breed.")
    # The app's `breedModelClasses` has the same order.
    classes = [*sorted(names - {"not_a_cat"}), "not_a_cat"]
    labels = np.array([classes.index(photo.parent.name) for photo in photos])

    backbone = Backbone()
    views = look_at(photos, to_tflite(backbone), arguments.jobs)
    kernel, bias = train_head(views, labels, classes)
    model = to_tflite(lambda pixels: tf.nn.softmax(backbone(pixels) @ kernel + bias))
    arguments.output.write_bytes(model)
    print(f"Wrote {arguments.output} ({len(model) / 1e6:.1f} MB)")


if __name__ == "__main__":
    main()
