html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
}

#root {
  display: flex;
}

/* The system bars of an iPhone 14, and of an iPhone SE on a short screen. */
.phone {
  --inset-top: 47px;
  --inset-bottom: 34px;
}

@media (max-height: 680px) {
  .phone {
    --inset-top: 20px;
    --inset-bottom: 0px;
  }
}

/* A page cannot set env(safe-area-inset-*), so this pads the element on which SafeAreaProvider measures them. */
.phone > [style*="safe-area-inset"] {
  padding: var(--inset-top) 0 var(--inset-bottom) !important;
}

.phone * {
  scrollbar-width: none;
}

.phone::before,
.phone::after {
  position: fixed;
  z-index: 100000;
  mix-blend-mode: difference;
  pointer-events: none;
}

.phone::before {
  content: "9:41";
  inset: 0 0 auto;
  padding: 0 32px;
  color: #fff;
  font:
    14px / var(--inset-top) Inter_600SemiBold,
    system-ui;
  background: url("data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' width='52' height='12' fill='%23fff'%3E%3Cpath d='M0 8h3v4H0zm5-2h3v6H5zm5-3h3v9h-3zm5-3h3v12h-3zm35 4h2v4h-2z'/%3E%3Crect x='26' width='23' height='12' rx='3.5'/%3E%3C/svg%3E")
    no-repeat right 24px center;
}

.phone::after {
  content: "";
  bottom: 8px;
  left: calc(50% - 67px);
  width: 134px;
  height: min(5px, var(--inset-bottom));
  border-radius: 3px;
  background: #fff;
}

.start-message {
  margin: auto;
  padding: 32px;
  color: #4f5b55;
  font: 15px/1.5 system-ui;
}

/* See dev/preview/simulate-text-scale.ts. */
[data-scaled-text] {
  font-size: var(--font-size) !important;
  line-height: var(--line-height) !important;
}
