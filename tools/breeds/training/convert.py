"""Converts a network to a TensorFlow Lite file with 8-bit weights."""

import tensorflow as tf

from views import SIDE


def to_tflite(network) -> bytes:
    """The converter's default is builtin operators only, so anything else fails here."""
    pixels = tf.TensorSpec([1, SIDE, SIDE, 3], tf.uint8, name="pixels")
    traced = tf.function(network, autograph=False)
    converter = tf.lite.TFLiteConverter.from_concrete_functions(
        [traced.get_concrete_function(pixels)], traced
    )
    converter.optimizations = [tf.lite.Optimize.DEFAULT]
    return converter.convert()
