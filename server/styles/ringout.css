/* Source of static/css/ringout.css; `npm run generate` builds it. */

@font-face {
  font-family: Inter;
  font-weight: 400;
  font-display: swap;
  src: url('../fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: Inter;
  font-weight: 500;
  font-display: swap;
  src: url('../fonts/Inter-Medium.ttf');
}
@font-face {
  font-family: Inter;
  font-weight: 600;
  font-display: swap;
  src: url('../fonts/Inter-SemiBold.ttf');
}
@font-face {
  font-family: Inter;
  font-weight: 700;
  font-display: swap;
  src: url('../fonts/Inter-Bold.ttf');
}
@font-face {
  font-family: 'JetBrains Mono';
  font-display: swap;
  src: url('../fonts/JetBrainsMono-Medium.ttf');
}

@tailwind base;
@tailwind components;
@tailwind utilities;

@layer base {
  body {
    @apply bg-background text-foreground antialiased;
    overflow-wrap: break-word;
  }
  :focus-visible {
    @apply outline outline-2 outline-offset-2 outline-primary;
  }
  input:where(:not([type='checkbox'], [type='radio'], [type='hidden'])),
  select,
  textarea {
    @apply block min-h-12 w-full min-w-0 rounded-xl border border-input bg-card px-3.5 py-2 text-base text-foreground;
    @apply focus-visible:outline-offset-0 disabled:bg-muted aria-[invalid=true]:border-destructive;
  }
  /* The browser's own arrow touches the border, so two gradients draw one. */
  select {
    @apply appearance-none truncate bg-no-repeat pr-8;
    background-image:
      linear-gradient(45deg, transparent 50%, currentColor 50%),
      linear-gradient(135deg, currentColor 50%, transparent 50%);
    background-position:
      right 19px center,
      right 14px center;
    background-size: 5px 5px;
  }
  input::placeholder,
  textarea::placeholder {
    @apply text-muted-foreground;
  }
  input::file-selector-button {
    @apply mr-3 rounded-lg border-0 bg-muted px-3 py-1.5 font-semibold text-foreground;
  }
  input:is([type='checkbox'], [type='radio']) {
    @apply size-5 shrink-0 accent-primary-solid;
  }
  [class*='icon-['] {
    @apply inline-block size-[1.15em] shrink-0 bg-current;
  }
}

@layer components {
  .card {
    @apply min-w-0 rounded-2xl border bg-card p-5;
  }
  .link {
    @apply rounded font-semibold text-primary hover:underline;
  }
  .text-link {
    @apply link inline-flex min-h-12 items-center justify-center gap-1.5 text-sm;
  }
  .button {
    @apply inline-flex min-h-12 cursor-pointer items-center justify-center gap-2 whitespace-nowrap rounded-xl border bg-card px-4 font-semibold;
    @apply transition hover:bg-muted active:opacity-70 disabled:pointer-events-none disabled:opacity-50;
  }
  .button-primary {
    @apply button border-transparent bg-primary-solid text-solid-foreground hover:bg-primary-solid/90;
  }
  .button-destructive {
    @apply button text-destructive hover:bg-destructive-muted;
  }
  .badge {
    @apply inline-flex items-center gap-1.5 whitespace-nowrap rounded-full px-2.5 py-1 text-xs font-semibold;
  }
  .notice {
    @apply flex items-start gap-2.5 rounded-xl px-4 py-3 text-sm font-medium;
  }
  .button-small {
    @apply min-h-11 px-3.5 text-sm;
  }
  .card-title {
    @apply text-lg font-bold;
  }
  .eyebrow {
    @apply text-xs font-semibold uppercase tracking-wide text-muted-foreground;
  }
  .caption {
    @apply text-sm font-normal text-muted-foreground;
  }
  .chip {
    @apply inline-flex min-h-11 items-center rounded-full border bg-card px-4 text-sm font-semibold hover:bg-muted;
    @apply aria-[current]:border-transparent aria-[current]:bg-primary-solid aria-[current]:text-solid-foreground;
  }
  .avatar {
    @apply flex size-9 shrink-0 items-center justify-center rounded-full text-sm font-semibold;
  }
  .nav-link {
    @apply flex min-h-11 shrink-0 items-center gap-3 rounded-xl px-3 text-sm font-semibold text-muted-foreground -outline-offset-2;
    @apply hover:bg-muted aria-[current]:bg-accent aria-[current]:text-accent-foreground;
  }
  nav .nav-link {
    @apply relative max-lg:mb-1 max-lg:min-h-14 max-lg:flex-col max-lg:justify-center max-lg:gap-1 max-lg:px-0 max-lg:text-[11px];
  }
  .data-table {
    @apply w-full text-left text-sm;
  }
  .data-table :where(th, td) {
    @apply px-3 py-2.5 first:pl-5 last:pr-5;
  }
  .data-table :where(thead th) {
    @apply eyebrow h-11 whitespace-nowrap py-0;
  }
  .data-table :where(tbody tr) {
    @apply h-14 border-t hover:bg-muted/40;
  }
  .data-table :where(tbody th) {
    @apply [overflow-wrap:anywhere];
  }
  .row-link {
    @apply font-semibold [overflow-wrap:anywhere] hover:text-primary hover:underline;
  }
  .progress-bar {
    @apply h-2 w-full min-w-8 appearance-none overflow-hidden rounded-full bg-muted;
  }
  .progress-bar::-webkit-progress-bar {
    @apply bg-muted;
  }
  .progress-bar::-webkit-progress-value {
    @apply rounded-full bg-current;
  }
  .progress-bar::-moz-progress-bar {
    @apply rounded-full bg-current;
  }
  .grid-cell {
    @apply flex h-8 items-center justify-center rounded-lg text-sm sm:h-10 hover:ring-2 hover:ring-primary;
  }
  .grid-cell.tone-neutral > * {
    @apply invisible;
  }
  .workload-cell {
    @apply flex min-h-11 flex-col items-center justify-center rounded-lg font-bold leading-tight hover:ring-2 hover:ring-primary;
  }
  .workload-cell small {
    @apply text-xs font-medium;
  }
  .chart-line {
    @apply fill-none stroke-current [stroke-linecap:round] [stroke-linejoin:round] [vector-effect:non-scaling-stroke];
  }
  form[aria-busy] button {
    @apply cursor-progress opacity-60;
  }
  .tone-neutral {
    @apply bg-muted text-muted-foreground;
  }
  .tone-accent {
    @apply bg-accent text-accent-foreground;
  }
  .tone-success {
    @apply bg-success-muted text-success;
  }
  .tone-warning {
    @apply bg-warning-muted text-warning;
  }
  .tone-destructive {
    @apply bg-destructive-muted text-destructive;
  }
}
