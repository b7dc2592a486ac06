export const demoPhones = {
  buyer: '+84900000001',
  member: '+84900000002',
  operator: '+84900000009',
};
