@tailwind base;
@tailwind components;
@tailwind utilities;

/* A dark system gets no white page while the app loads. */
html {
  color-scheme: light dark;
}

body {
  -webkit-font-smoothing: antialiased;
}

div:focus-visible,
button:focus-visible,
a:focus-visible {
  outline: 2px solid rgb(var(--primary-text));
  outline-offset: -2px;
  box-shadow: inset 0 0 0 4px rgb(var(--surface));
}

input {
  text-overflow: ellipsis;
}

input::placeholder,
textarea::placeholder {
  color: rgb(var(--muted));
}

/* A field shows its focus on its frame. */
input:focus-visible,
textarea:focus-visible {
  outline: none;
}
