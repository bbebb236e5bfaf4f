.workbench {
  display: flex;
  flex: 1;
  justify-content: center;
  align-items: flex-start;
  gap: 36px;
  padding: 24px;
  overflow: auto;
  background: #e8eaf0;
  color: #111827;
  font: 13px/1.4 Lato-Regular;
}

iframe {
  flex: none;
  /* In a short window the phone gets a shorter screen, so that its tab bar stays visible. */
  max-height: 100%;
  border: 0;
  background: Canvas;
  box-shadow:
    0 0 0 7px #0e1734,
    0 18px 44px rgb(14 23 52 / 28%);
}

aside {
  flex: 0 1 620px;
  columns: 280px;
  column-gap: 12px;
}

header {
  margin-bottom: 14px;
  column-span: all;
}

section {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 6px;
  margin-bottom: 12px;
  padding: 14px 16px;
  border-radius: 14px;
  background: #ffffff;
  break-inside: avoid;
}

h1,
h2,
p,
dl,
dd {
  margin: 0;
}

h1 {
  font: 20px Archivo-SemiBold;
}

h2 {
  font: 14px Archivo-SemiBold;
}

p,
dd {
  color: #4b5563;
  overflow-wrap: anywhere;
}

dt {
  flex: none;
}

[role='alert'] {
  color: #b91c1c;
}

.field {
  display: flex;
  justify-content: space-between;
  align-items: center;
  gap: 8px;
  min-height: 28px;
}

select,
button,
input[name='text'] {
  box-sizing: border-box;
  min-height: 28px;
  padding: 0 8px;
  border: 1px solid #d1d5db;
  border-radius: 8px;
  background: #f9f9f9;
  color: inherit;
  font: inherit;
}

select {
  width: 54%;
}

input {
  min-width: 0;
  accent-color: #0e1734;
}

input[name='text'] {
  flex: 1;
}

button {
  min-width: 72px;
  font-family: Archivo-Medium;
  cursor: pointer;
}

.notification {
  display: grid;
  padding: 8px 10px;
  background: #eff4ff;
  font-family: inherit;
  text-align: left;
}
