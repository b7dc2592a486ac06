.system {
  display: grid;
  gap: 10px;
  box-sizing: border-box;
  width: 100%;
  margin-bottom: 16px;
  padding: 20px;
  border: 0;
  border-radius: 24px;
  background: #f1f5f9;
  color: #0f172a;
  font: 16px/2 BeVietnamPro-Bold;
  text-align: center;
}

.system button {
  min-height: 44px;
  border: 0;
  border-radius: 22px;
  background: #dbe2ea;
  color: inherit;
  font: 14px BeVietnamPro-SemiBold;
  cursor: pointer;
}
