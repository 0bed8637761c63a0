"""DINOv2-small in plain TensorFlow operations, each of which is a TensorFlow Lite builtin."""

import numpy as np
import tensorflow as tf
from huggingface_hub import hf_hub_download
from safetensors.numpy import load_file

from views import SIDE

REPOSITORY = "facebook/dinov2-small"
REVISION = "ed25f3a31f01632728cabb09d1542f84ab7b0056"

PATCH = 14
GRID = SIDE // PATCH
WIDTH = 384
HEADS = 6
LAYERS = 12

# The pixel statistics that the network was pretrained with.
PIXEL_MEAN = np.float32([0.485, 0.456, 0.406]) * 255
PIXEL_SPREAD = np.float32([0.229, 0.224, 0.225]) * 255


class Backbone:
    """Turns one square RGB photo, as bytes, into a row of features."""

    def __init__(self):
        pretrained = hf_hub_download(REPOSITORY, "model.safetensors", revision=REVISION)
        self.weights = load_file(pretrained)

    def __call__(self, pixels):
        tokens = self._embed((tf.cast(pixels, tf.float32) - PIXEL_MEAN) / PIXEL_SPREAD)
        for layer in range(LAYERS):
            tokens = self._block(tokens, f"encoder.layer.{layer}")
        class_token = tokens[:1]
        return self._normalise(class_token, "layernorm")

    def _embed(self, image):
        name = "embeddings.patch_embeddings.projection"
        kernel = self.weights[f"{name}.weight"].transpose(2, 3, 1, 0)
        patches = tf.nn.conv2d(image, kernel, PATCH, "VALID") + self.weights[f"{name}.bias"]
        class_token = self.weights["embeddings.cls_token"][0]
        return tf.concat([class_token, tf.reshape(patches, [-1, WIDTH])], 0) + self._positions()

    def _positions(self):
        """The pretrained positions are for larger photos, so they are resampled to our grid."""
        pretrained = self.weights["embeddings.position_embeddings"][0]
        grid = round((len(pretrained) - 1) ** 0.5)
        with tf.init_scope():
            resampled = tf.image.resize(
                pretrained[1:].reshape(grid, grid, WIDTH), [GRID, GRID], "bicubic"
            ).numpy()
        return np.concatenate([pretrained[:1], resampled.reshape(-1, WIDTH)])

    def _block(self, tokens, name):
        attended = self._attend(self._normalise(tokens, f"{name}.norm1"), f"{name}.attention")
        tokens += attended * self.weights[f"{name}.layer_scale1.lambda1"]
        hidden = self._dense(self._normalise(tokens, f"{name}.norm2"), f"{name}.mlp.fc1")
        mixed = self._dense(tf.nn.gelu(hidden), f"{name}.mlp.fc2")
        return tokens + mixed * self.weights[f"{name}.layer_scale2.lambda1"]

    def _attend(self, tokens, name):
        head_width = WIDTH // HEADS

        def by_head(part):
            projected = self._dense(tokens, f"{name}.attention.{part}")
            return tf.transpose(tf.reshape(projected, [-1, HEADS, head_width]), [1, 0, 2])

        affinity = tf.matmul(by_head("query") * head_width**-0.5, by_head("key"), transpose_b=True)
        attended = tf.matmul(tf.nn.softmax(affinity), by_head("value"))
        joined = tf.reshape(tf.transpose(attended, [1, 0, 2]), [-1, WIDTH])
        return self._dense(joined, f"{name}.output.dense")

    def _dense(self, tokens, name):
        return tf.matmul(tokens, self.weights[f"{name}.weight"].T) + self.weights[f"{name}.bias"]

    def _normalise(self, tokens, name):
        centred = tokens - tf.reduce_mean(tokens, axis=-1, keepdims=True)
        variance = tf.reduce_mean(tf.square(centred), axis=-1, keepdims=True)
        unit = centred * tf.math.rsqrt(variance + 1e-6)
        return unit * self.weights[f"{name}.weight"] + self.weights[f"{name}.bias"]
