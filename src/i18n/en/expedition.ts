export const expedition = {
  form: {
    newTitle: "New expedition",
    editTitle: "Edit expedition",
    name: "Name",
    namePlaceholder: "River Survey",
    description: "Description",
    descriptionPlaceholder: "Aim, area, team, permits",
    startDate: "Start date",
    endDate: "End date",
  },
  list: {
    new: "New",
    emptyTitle: "No expeditions yet",
    emptyMessage: "An expedition keeps the trails, logs and zones of one piece of fieldwork together.",
    create: "Create an expedition",
  },
} as const;
