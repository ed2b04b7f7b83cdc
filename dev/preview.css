body {
  background: #e5e7eb;
}
#root {
  max-width: 430px;
  margin: 0 auto;
  overflow: hidden;
}
textarea:not([rows]) {
  field-sizing: content;
}
#scenarios {
  display: none;
}
@media (min-width: 900px) {
  #scenarios {
    position: fixed;
    top: 24px;
    left: 24px;
    display: grid;
    gap: 8px;
    width: 180px;
    color: #4b5563;
    font: 14px/20px system-ui;
  }
  #scenarios a {
    color: #9a3412;
    text-decoration: underline;
  }
}

/* A covered screen keeps its layout, as on a phone. Otherwise its list rows measure 0 pixels and
   FlashList mounts hundreds of them. */
#root [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
