.collection {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 24px;
}

.heading {
  display: grid;
  gap: 8px;
}

.kicker {
  color: var(--primary-text);
}

.byline {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 10px;
}

.avatar {
  display: grid;
  place-items: center;
  width: 2rem;
  height: 2rem;
  border-radius: 50%;
  background: var(--primary-soft);
  color: var(--primary-text);
  font-size: 0.75rem;
  font-weight: 700;
}

.collection .button {
  position: sticky;
  bottom: max(16px, env(safe-area-inset-bottom));
  order: 1;
  box-shadow: 0 8px 24px rgb(0 0 0 / 24%);
  z-index: 1;
}

.mosaic {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.mosaic figure {
  position: relative;
  flex: 1 1 40%;
  height: 44vw;
  border-radius: 16px;
  background: var(--surface-muted);
}

.mosaic figure:first-child {
  flex-basis: 100%;
  height: min(64vw, 520px);
}

.mosaic a {
  position: absolute;
  inset: 0;
  overflow: hidden;
  border-radius: inherit;
}

.mosaic img {
  width: 100%;
  height: 100%;
  object-fit: cover;
}

.mosaic figcaption {
  position: absolute;
  bottom: 8px;
  left: 8px;
  display: grid;
  max-width: calc(100% - 16px);
  padding: 5px 10px;
  border-radius: 12px;
  background: rgb(18 22 24 / 80%);
  color: #ffffff;
  font-size: 0.8125rem;
  line-height: 1.25;
  pointer-events: none;
}

.mosaic figcaption > * {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.mosaic figcaption span {
  font-size: 0.75rem;
}

@media (min-width: 720px) {
  .collection {
    grid-template-columns: minmax(0, 1fr) auto;
    align-items: end;
    margin-top: 24px;
  }

  .collection .button {
    position: static;
    order: 0;
    box-shadow: none;
  }

  .mosaic {
    grid-column: 1 / -1;
    gap: 12px;
  }

  .mosaic figure {
    flex-basis: 30%;
    height: min(30vw, 320px);
    border-radius: 22px;
  }
}
