:root {
  color-scheme: light dark;
  --background: light-dark(#f8fafc, #0c0c1b);
  --wash: light-dark(#ffddb0, #3a2208);
  --surface: light-dark(#fff, #171730);
  --border: light-dark(#e3e3e5, #2a2a48);
  --text: light-dark(#0f172a, #f1f5f9);
  --muted: light-dark(#55647a, #a8b3c5);
  --brand: light-dark(#b45309, #ffb35c);
  --tint: light-dark(#eef1f5, #26263f);
  --action: #0073e6;
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: linear-gradient(var(--wash), var(--background) 220px) no-repeat var(--background);
  color: var(--text);
  font:
    15px/1.45 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

header,
main {
  display: flex;
  gap: 16px;
  max-width: 960px;
  margin: auto;
  padding: 16px;
}

header {
  flex-wrap: wrap;
  align-items: center;
  font-size: 18px;
}

main {
  flex-direction: column;
}

nav {
  display: flex;
  flex: auto;
  flex-wrap: wrap;
  gap: 4px;
  font-size: 15px;
  font-weight: 600;
}

nav a {
  padding: 10px 14px;
  border-radius: 22px;
}

nav [aria-current='page'] {
  background: var(--surface);
}

a {
  color: inherit;
  text-decoration: none;
}

h2 {
  font-size: 16px;
}

header span,
.price {
  color: var(--brand);
}

small,
.muted {
  color: var(--muted);
}

label {
  font-weight: 600;
}

input,
select,
button {
  min-height: 44px;
  padding: 0 14px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--surface);
  color: inherit;
  font: inherit;
  font-size: 15px;
}

input,
select {
  width: 100%;
}

button {
  background: var(--action);
  color: #fff;
  font-weight: 700;
  white-space: nowrap;
  cursor: pointer;
}

button.secondary {
  background: var(--surface);
  color: inherit;
}

pre,
.message p {
  white-space: pre-wrap;
}

iframe {
  height: 60vh;
}

.card {
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);
}

.grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(260px, 1fr));
  gap: 16px;
}

.columns {
  display: grid;
  gap: 16px;
  align-items: start;
  @media (min-width: 720px) {
    grid-template-columns: 300px 1fr;
  }
}

.stack {
  display: grid;
  gap: 12px;
}

.row {
  display: flex;
  gap: 8px;
  align-items: center;
  > :first-child {
    flex: 1;
  }
}

.list {
  padding-block: 0;
  > * {
    flex-wrap: wrap;
    padding-block: 12px;
  }
  > * > :first-child {
    min-width: 50%;
  }
  > * + * {
    border-top: 1px solid var(--border);
  }
}

.offering img {
  width: 100%;
  margin-bottom: 8px;
  border-radius: 8px;
  aspect-ratio: 16 / 9;
  object-fit: cover;
}

.ticket {
  justify-items: center;
  text-align: center;
  code {
    font-size: 22px;
    font-weight: 700;
    user-select: all;
  }
}

.status {
  padding: 4px 10px;
  border-radius: 12px;
  background: var(--tint);
  font-size: 12px;
  font-weight: 700;
  white-space: nowrap;
  &:is(.pending, .processing) {
    background: #fff1dc;
    color: #9a4a00;
  }
  &:is(.confirmed, .scheduled) {
    background: #e6f1fc;
    color: #005bb8;
  }
  &:is(.completed, .paid) {
    background: #e1f5e8;
    color: #027a3a;
  }
  &:is(.declined, .failed, [class*='cancelled']) {
    background: #fde8e6;
    color: #b3261e;
  }
}

.messages {
  display: flex;
  flex-direction: column-reverse;
  gap: 8px;
  height: 320px;
  overflow-y: auto;
}

.message {
  align-self: start;
  max-width: 80%;
  p {
    padding: 8px 14px;
    border-radius: 16px;
    background: var(--tint);
  }
  &.traveler {
    align-self: end;
    p {
      background: var(--action);
      color: #fff;
    }
  }
}
