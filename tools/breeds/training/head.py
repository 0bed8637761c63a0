"""The layer that is trained: from the backbone's features to calibrated scores."""

import numpy as np
from scipy.optimize import minimize_scalar
from scipy.special import softmax
from sklearn.linear_model import LogisticRegression
from sklearn.metrics import log_loss
from sklearn.model_selection import StratifiedKFold

# Every class weighs the same however many photos it has, except that a close call goes to
# `domestic`, which most cats are.
DOMESTIC_WEIGHT = 2
INVERSE_PENALTY = 0.025
FOLDS = 5


def fit(views: np.ndarray, labels: np.ndarray, weights: np.ndarray) -> LogisticRegression:
    """`views` is indexed by view, photo and feature."""
    count = len(views)
    head = LogisticRegression(C=INVERSE_PENALTY / count, max_iter=1000)
    return head.fit(np.concatenate(views), np.tile(labels, count), np.tile(weights, count))


def weigh(labels: np.ndarray, domestic: int) -> np.ndarray:
    weights = np.where(labels == domestic, DOMESTIC_WEIGHT, 1) / np.bincount(labels)[labels]
    return weights / weights.mean()


def held_out_logits(views: np.ndarray, labels: np.ndarray, weights: np.ndarray) -> np.ndarray:
    """Scores each photo's plain view with a head that saw no view of that photo."""
    logits = np.empty((len(labels), labels.max() + 1))
    folds = StratifiedKFold(FOLDS, shuffle=True, random_state=0)
    for seen, unseen in folds.split(views[0], labels):
        head = fit(views[:, seen], labels[seen], weights[seen])
        logits[unseen] = head.decision_function(views[0, unseen])
    return logits


def fit_temperature(logits: np.ndarray, labels: np.ndarray, weights: np.ndarray) -> float:
    """The divisor that makes held-out probabilities match how often they come true."""

    def loss(temperature):
        return log_loss(labels, softmax(logits / temperature, axis=1), sample_weight=weights)

    return float(minimize_scalar(loss, bounds=(0.1, 10)).x)
