export const Accuracy = { Highest: 5 };
export const ActivityType = { Fitness: 3 };
