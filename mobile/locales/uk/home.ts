export default {
  showDocument: 'Показати документ',
  surveys: 'Відкриті опитування',
  continueLearning: 'Продовжити навчання',
  latestPosts: 'Останні дописи',
  statistics: {
    title: 'Втрати ворога',
    today: 'Сьогодні, {{date}}',
    latest: 'За сьогодні даних ще немає. Останні — за {{date}}',
    invented: 'Демо: цифри вигадано',
    category: 'Категорія на графіку',
    total: '{{category}} за 30 днів: {{total}}',
    chart: 'Графік за днями. {{summary}}',
    empty: 'Даних ще немає',
    emptyHint: 'Вони з’являться після наступного зведення.',
  },
};
