/** A system permission. The prompt appears only while it is undetermined, and gives `answer`. */
export const createSimulatedPermission = (initialStatus = 'undetermined') => {
  let state = { status: initialStatus, answer: 'granted' };

  return {
    setPermission: (status, { answer = 'granted' } = {}) => {
      state = { status, answer };
    },
    getPermission: async () => state.status,
    requestPermission: async () => {
      if (state.status === 'undetermined') state.status = state.answer;
      return state.status;
    },
  };
};
