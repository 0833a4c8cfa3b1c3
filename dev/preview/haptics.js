const ignoreFeedback = () => undefined;

export const haptics = { tap: ignoreFeedback, success: ignoreFeedback, warning: ignoreFeedback };
