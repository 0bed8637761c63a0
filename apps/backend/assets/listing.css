.gallery {
  display: flex;
  gap: 8px;
  overflow-x: auto;
  scroll-snap-type: x mandatory;
  border-radius: 16px;
}
/* The next photo peeps in, to show that there is one. */
.gallery a {
  flex: 1 0 88%;
  scroll-snap-align: center;
}
.gallery img {
  display: block;
  width: 100%;
  aspect-ratio: 4 / 3;
  border-radius: 16px;
  background: var(--track);
  object-fit: cover;
  object-position: 50% 30%;
}

.headline,
.actions,
.facts {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
.headline {
  align-items: center;
  margin-bottom: -8px;
}
.actions > * {
  flex: 1 1 15rem;
}

.pill {
  padding: 4px 10px;
  border-radius: 20px;
  background: color-mix(in srgb, currentColor 10%, transparent);
  font-size: 0.75rem;
  font-weight: 600;
}
.pill:is(.adoption, .stray) {
  background: var(--highlight);
  color: var(--on-highlight);
}
.pill.missing {
  color: var(--danger);
}
.pill:is(.adopted, .found) {
  color: var(--success);
}

.facts > div {
  flex: 1 1 auto;
  padding: 8px 12px;
  border-radius: 12px;
  background: var(--tint);
}
.facts dt {
  color: var(--muted);
  font-size: 0.75rem;
}
.facts dd {
  font-size: 0.875rem;
  font-weight: 600;
}
.description {
  white-space: pre-line;
}
