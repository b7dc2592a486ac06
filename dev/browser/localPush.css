.push {
  position: fixed;
  z-index: 10000;
  top: 8px;
  left: 8px;
  width: calc(100% - 16px);
  padding: 12px 16px;
  border: 0;
  border-radius: 20px;
  background: #f1f5f9;
  box-shadow: 0 8px 24px #02061780;
  color: #0f172a;
  font: 13px/1.45 BeVietnamPro-Regular;
  text-align: left;
  cursor: pointer;
  animation: push 8s;
}

.push b {
  display: block;
  font: 14px/1.45 BeVietnamPro-Bold;
}

@keyframes push {
  0%,
  100% {
    translate: 0 -120%;
  }

  3%,
  97% {
    translate: 0;
  }
}
