#editor {
  display: grid;
  grid-template-columns: minmax(0, 1fr) 21rem;
  align-items: start;
  gap: 0.75rem;
}
#editor[data-language='fr'] .translating {
  display: none;
}
.desk {
  display: grid;
  gap: 0.5rem;
}
#editor:not([data-language='fr']) .source {
  min-height: 8rem;
}
.side {
  max-height: calc(100vh - 5rem);
}
.sentence {
  font: inherit;
  font-size: 1.4rem;
}
.hint {
  color: var(--muted);
  font-size: 0.875rem;
}
.unseen {
  visibility: hidden;
}
label {
  font-weight: bold;
}
kbd {
  padding: 0.05rem 0.4rem;
  border-radius: 0.3rem;
  background: var(--neutralPale);
  color: var(--forestLight);
  font: 0.8rem 'Noto Sans';
  white-space: nowrap;
}
button kbd {
  margin-left: 0.6rem;
}
button.live {
  border-color: var(--error);
  background: var(--error);
  color: var(--onDark);
}
button.link {
  margin: -0.5rem 0 -0.5rem auto;
  padding: 0;
  border: 0;
  background: none;
  font-weight: normal;
  text-decoration: underline;
}

#picture {
  display: grid;
  place-items: center;
  flex: none;
  max-width: 21rem;
  aspect-ratio: 4 / 3;
  overflow: hidden;
  border-radius: 0.6rem;
  background: var(--neutralPale);
}
#picture img {
  width: 100%;
}
textarea {
  field-sizing: content;
  width: 100%;
  min-height: 4.9rem;
  padding: 0.25rem 0.75rem;
  border: 1px solid var(--outline);
  border-radius: 0.6rem;
  color: inherit;
  resize: vertical;
  scroll-margin-bottom: 12rem;
}
textarea:read-only {
  background: var(--limePale);
}
#letters {
  text-align: center;
}
#letters button {
  min-width: 2.75rem;
  padding: 0;
  font-size: 1.25rem;
  font-weight: normal;
}
#letters button:not(:last-child) {
  border-right: 0;
  border-radius: 0.6rem 0 0 0.6rem;
}
#letters button + button {
  border-left-color: var(--line);
  border-radius: 0 0.6rem 0.6rem 0;
}

/* Warnings and the record button stay in view on a short screen. */
.controls {
  position: sticky;
  bottom: 0;
  box-shadow: 0 0 0.5rem var(--shadow);
}
.moves {
  padding-top: 0.5rem;
  border-top: 1px solid var(--line);
}
#unfinished {
  margin-left: auto;
}
#voice {
  display: contents;
}
#level {
  flex-basis: 9rem;
}
#meter {
  height: 2rem;
  flex-basis: 6rem;
}

#outline {
  position: relative;
}
#outline button {
  display: block;
  width: 100%;
  padding: 0.4rem 0.75rem;
  border: 0;
  border-bottom: 1px solid var(--line);
  border-radius: 0;
  font-weight: normal;
  text-align: left;
}
#outline span {
  display: block;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}
#outline small {
  color: var(--warningDark);
}
#outline .finished small {
  color: var(--successDark);
  font-weight: bold;
}
#outline [aria-current] {
  background: var(--limePale);
  box-shadow: inset 4px 0 var(--forest);
}

@media (max-width: 60rem) {
  #editor {
    grid-template-columns: minmax(0, 1fr);
  }
}
@media (max-width: 40rem), (max-height: 32rem) {
  .controls {
    position: static;
  }
}
