/* Reversed, so that the newest message is in view without a script. */
.thread {
  display: flex;
  flex-direction: column-reverse;
  gap: 12px;
  height: max(320px, 100vh - 400px);
  margin: -20px -20px 0;
  padding: 20px;
  overflow-y: auto;
  border-radius: 16px 16px 0 0;
  background: color-mix(in srgb, var(--background) 55%, var(--surface));
}
.message {
  display: flex;
  flex-direction: column;
  align-items: flex-start;
  gap: 4px;
  max-width: 78%;
}
.message.from-staff {
  align-items: flex-end;
  align-self: flex-end;
}
.message > small {
  color: var(--text-secondary);
  font-size: 0.75rem;
}
.bubble {
  max-width: 100%;
  padding: 10px 14px;
  border: 1px solid var(--divider);
  border-radius: 16px 16px 16px 4px;
  background: var(--surface);
  font-size: 0.9375rem;
  overflow-wrap: anywhere;
}
p.bubble {
  white-space: pre-wrap;
}
.from-staff p.bubble {
  border-color: transparent;
  border-radius: 16px 16px 4px;
  background: var(--primary);
  color: var(--on-primary);
}
.bubble img {
  width: 56px;
  height: 72px;
  border: 1px solid var(--divider);
  border-radius: 6px;
  object-fit: cover;
}
.excerpt {
  max-width: 30vw;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}
.reply-actions {
  display: grid;
  grid-template-columns: minmax(0, 320px) auto;
  align-items: end;
  justify-content: space-between;
  gap: 12px;
}
