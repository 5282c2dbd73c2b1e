pub struct Feature {
    pub title: &'static str,
    pub description: &'static str,
}

pub struct Translations {
    pub language_code: &'static str,
    pub question_prefix: &'static str,
    pub in_assets: &'static str,
    pub list_conjunction: &'static str,
    pub on_date: &'static str,
    pub since_date: &'static str,
    pub from_date: &'static str,
    pub to_date: &'static str,
    pub weekly: &'static str,
    pub biweekly: &'static str,
    pub monthly: &'static str,
    pub description: &'static str,
    pub answer_prompt: &'static str,
    pub invalid_link_title: &'static str,
    pub invalid_link_message: &'static str,
    pub open_app: &'static str,
    pub about_heading: &'static str,
    pub prices_feature: Feature,
    pub work_time_feature: Feature,
    pub privacy_feature: Feature,
    pub disclaimer: &'static str,
    pub privacy_link: &'static str,
    pub updated_on: &'static str,
}

pub static ENGLISH: Translations = Translations {
    language_code: "en",
    question_prefix: "What if I had invested",
    in_assets: "in",
    list_conjunction: "or",
    on_date: "on",
    since_date: "since",
    from_date: "from",
    to_date: "to",
    weekly: "every week",
    biweekly: "every two weeks",
    monthly: "every month",
    description: "See what a past investment would be worth today, from real prices.",
    answer_prompt: "See what it would be worth today.",
    invalid_link_title: "This link is incomplete",
    invalid_link_message: "Part of it may have been cut off. Ask for it again, or open Hindworth \
        and fill in the rest.",
    open_app: "Open in Hindworth",
    about_heading: "New to Hindworth?",
    prices_feature: Feature {
        title: "Real historical prices",
        description: "Stocks, ETFs and crypto",
    },
    work_time_feature: Feature {
        title: "Gains as work-time",
        description: "In days, weeks or years of your pay",
    },
    privacy_feature: Feature {
        title: "Free, with no account",
        description: "Your scenarios stay on your phone",
    },
    disclaimer: "Hindworth is a calculator for entertainment and education, not financial advice. \
        Past performance does not predict future results.",
    privacy_link: "Privacy policy",
    updated_on: "Updated on",
};

pub static SPANISH: Translations = Translations {
    language_code: "es",
    question_prefix: "¿Y si hubiera invertido",
    in_assets: "en",
    list_conjunction: "o en",
    on_date: "el",
    since_date: "desde el",
    from_date: "del",
    to_date: "al",
    weekly: "cada semana",
    biweekly: "cada dos semanas",
    monthly: "cada mes",
    description: "Descubre cuánto valdría hoy una inversión pasada, con precios reales.",
    answer_prompt: "Descubre cuánto valdría hoy.",
    invalid_link_title: "Este enlace está incompleto",
    invalid_link_message: "Puede que se haya cortado. Pídelo de nuevo, o abre Hindworth y \
        completa lo que falta.",
    open_app: "Abrir en Hindworth",
    about_heading: "¿Aún no tienes Hindworth?",
    prices_feature: Feature {
        title: "Precios históricos reales",
        description: "Acciones, ETF y criptomonedas",
    },
    work_time_feature: Feature {
        title: "Ganancias en tiempo de trabajo",
        description: "En días, semanas o años de tu sueldo",
    },
    privacy_feature: Feature {
        title: "Gratis y sin cuenta",
        description: "Tus escenarios se quedan en tu teléfono",
    },
    disclaimer: "Hindworth es una calculadora con fines educativos y de entretenimiento, no \
        asesoramiento financiero. El rendimiento pasado no predice resultados futuros.",
    privacy_link: "Política de privacidad",
    updated_on: "Actualizada el",
};
