.workbench {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-width: 0;
  background: #3b3b40;
}
.phone {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-height: 0;
}
.panel {
  max-height: 60vh;
  overflow: auto;
  padding: 6px 16px;
  background: #3b3b40;
  color: #fff;
  font:
    14px/1.4 system-ui,
    sans-serif;
}
.panel summary {
  color: #ffc95c;
  font-size: 16px;
  cursor: pointer;
}
.panel label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  margin: 8px 0;
  text-transform: capitalize;
}
.panel select,
.panel input {
  box-sizing: border-box;
  width: 200px;
  padding: 4px;
}
.panel h2 {
  margin: 16px 0 6px;
  font-size: 14px;
}
.panel p {
  margin: 0;
  white-space: pre-wrap;
}
.panel .buttons {
  display: flex;
  gap: 6px;
  justify-content: flex-end;
}
.panel .widget {
  display: flex;
  margin-bottom: 10px;
  overflow: hidden;
  line-height: normal;
}

@media (min-width: 1180px) {
  .panel {
    position: fixed;
    top: 12px;
    left: 0;
    width: 320px;
    max-height: calc(100vh - 36px);
  }
}
