/** Words that postings use for any job, by language code. Inflected forms match by their stem. */
export const FILLER_WORD_LISTS = {
  de: `
    abgeschlossene abschluss anforderungen arbeit arbeiten arbeitsweise aufgaben bereich bereitschaft
    berufserfahrung bewerbung bieten bringen bringst durchführung eigenverantwortliche einschlägige
    erfahrung erfolgreich erforderlich erstellung erste fähigkeit fließend freude fundierte gängigen
    gerne gmbh gute idealerweise interesse jahre kenntnisse kollegen kunden maß mehrjährige
    mindestens mitarbeit mitarbeiter mitwirkung motivation nächstmöglichen profil qualifikation
    rahmen schrift selbstständige sichere sowie spaß standort stelle suchen teamfähigkeit teilzeit
    themen tätigkeit unbefristet unternehmen unterstützung verantwortung vergleichbare verstärkung
    verständnis vollzeit vorteil vorzugsweise wort wünschenswert zeitpunkt zusammenarbeit bzw
    zuverlässigkeit belastbarkeit flexibilität engagement eigeninitiative hohe bearbeitung`,
  fr: `
    les cette afin ainsi ans année appréciée assurer atout autonome autonomie avantages bonne cadre
    candidat capacité cdd cdi charge chez collaborateur comme compétences connaissance contrat courant
    curieux disposez dynamique également entreprise environnement équipe équivalent esprit être
    excellente exigée expérience forte idéalement indispensable justifiez lien maîtrise minimum mise
    missions motivé niveau notamment nouveau offre outils participer place plus poste première
    principales profil qualités rattaché réaliser recherchons recherché rejoindre requis rigoureux
    rigueur salaire sein sens service significative similaire société solide souhaitée tous tout
    toutes travail très type leurs dont sous selon entre effectuer tenir titulaire`,
  es: `
    al alto ambiente años área asegurar avanzado beneficios buen buena buscamos candidato capacidad
    como conocimientos contrato demostrable deseable disponibilidad empresa entorno entre equipo es
    esta este estar excelente experiencia funciones habilidades herramientas imprescindible
    incorporación jornada menos mínima mínimo nivel nuestra nuestro nuevos ofrecemos otros parte
    perfil persona preferiblemente previa proactivo puesto realizar requisitos responsabilidades
    responsable salario sector ser será similar sólidos son tareas tener tienes todos trabajar trabajo
    tus valorable valorará participar colaborar`,
  pt: `
    ambiente anos área atividades atuar avançado benefícios boa bom buscamos candidato capacidade
    completo conhecimentos contrato desejável diferencial disponibilidade empresa ensino equipa equipe
    estamos excelente experiência ferramentas garantir habilidades intermediário mínimo necessário
    nível novos obrigatório oferecemos oportunidade outros parte perfil pessoa preferencialmente
    proativo procuramos profissional realizar requisitos responsabilidades responsável salário ser será
    sobre sólida são ter todos trabalhar trabalho vaga participar acompanhar superior`,
  it: `
    almeno ambiente ambito anni attività autonomia azienda buona candidato capacità cerchiamo
    competenze completano conoscenza contratto disponibilità doti esperienza essere fluente gradita
    ideale inserimento lavorare lavoro livello mansioni maturata minima nuovi occuperà offriamo ottima
    posizione precisione preferenziale preferibilmente pregressa presso principali profilo
    requisiti responsabilità ricerca richiesta risorsa ruolo sede settore strumenti titolo utilizzo
    costituisce costituirà`,
  nl: `
    aantoonbare afgeronde arbeidsvoorwaarden baan bedrijf bent beschikt bieden binnen collega
    denkniveau eisen enthousiaste ervaring functie ga gaat geschrift goede graag hebt jaar jij jou jouw
    kennis klanten kunt minimaal nieuwe omgeving onze organisatie pré profiel relevante salaris samen
    sterke taken uitstekende uur vaardigheden vacature verantwoordelijk vereist voorkeur vragen werk
    werken werkervaring werkzaamheden woord zelfstandig zoals zoek zoeken zorgt flexibel`,
  pl: `
    atutem biegła dobra dodatkowym doświadczenie firma gotowość język kandydat komunikatywna lata
    mile minimum min obowiązki obowiązków obszarze oczekujemy oferujemy osoba podobnym poszukujemy
    poziomie praca pracy praktyczna samodzielność stanowisko stopniu udział umiejętność umowa widziane
    wiedza współpraca wymagania wynagrodzenie wysoka wyższe zadania zakres zespół zespole znajomość
    zaangażowanie narzędzi roku`,
};
