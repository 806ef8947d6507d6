id: computers
subjectId: gk
title:
  en: Computer awareness
  hi: कंप्यूटर ज्ञान
topics:
  - id: hardware-and-memory
    title:
      en: Hardware and memory
      hi: हार्डवेयर एवं मेमोरी
  - id: software-and-data
    title:
      en: Software and data
      hi: सॉफ़्टवेयर एवं डेटा
  - id: office-applications
    title:
      en: Office tools and shortcuts
      hi: ऑफ़िस टूल एवं शॉर्टकट
  - id: internet-and-security
    title:
      en: Internet and security
      hi: इंटरनेट एवं सुरक्षा
questions:
  - id: computers-001
    topicId: hardware-and-memory
    level: easy
    en:
      stem: Which part is called the brain of a computer?
      options: [CPU, RAM, Monitor, Hard disk]
      solution: The central processing unit carries out the instructions of programs. It holds the control unit, the ALU and registers.
    hi:
      stem: किस भाग को कंप्यूटर का मस्तिष्क कहा जाता है?
      options: [CPU, RAM, मॉनिटर, हार्ड डिस्क]
      solution: सेंट्रल प्रोसेसिंग यूनिट प्रोग्राम के निर्देशों को पूरा करती है। इसमें कंट्रोल यूनिट, ALU और रजिस्टर होते हैं।
  - id: computers-002
    topicId: hardware-and-memory
    level: easy
    en:
      stem: Which of these is an input device?
      options: [Scanner, Printer, Speaker, Projector]
      solution: A scanner sends images of paper pages into the computer. The other three give output.
    hi:
      stem: इनमें से कौन-सी इनपुट डिवाइस है?
      options: [स्कैनर, प्रिंटर, स्पीकर, प्रोजेक्टर]
      solution: स्कैनर कागज़ के पन्नों की छवि कंप्यूटर में भेजता है। शेष तीनों आउटपुट देते हैं।
  - id: computers-003
    topicId: hardware-and-memory
    level: easy
    en:
      stem: How many bits make one byte?
      options: ["8", "4", "10", "16"]
      solution: A byte has 8 bits, and a group of 4 bits is a nibble. The bit is the smallest unit of data.
    hi:
      stem: एक बाइट में कितने बिट होते हैं?
      options: ["8", "4", "10", "16"]
      solution: एक बाइट में 8 बिट होते हैं और 4 बिट का समूह निबल कहलाता है। बिट डेटा की सबसे छोटी इकाई है।
  - id: computers-004
    topicId: hardware-and-memory
    level: easy
    en:
      stem: Who is called the father of the computer?
      options: [Charles Babbage, Blaise Pascal, Bill Gates, Herman Hollerith]
      solution: Babbage designed the Analytical Engine in the nineteenth century. It had a store and a processor, like modern computers.
    hi:
      stem: कंप्यूटर का जनक किसे कहा जाता है?
      options: [चार्ल्स बैबेज, ब्लेज़ पास्कल, बिल गेट्स, हरमन होलेरिथ]
      solution: बैबेज ने उन्नीसवीं सदी में एनालिटिकल इंजन की रूपरेखा बनाई। आधुनिक कंप्यूटर की तरह उसमें भंडारण और गणना की इकाइयाँ थीं।
  - id: computers-005
    topicId: hardware-and-memory
    level: easy
    en:
      stem: Which of these loses its contents when the power is switched off?
      options: [RAM, ROM, Pen drive, Hard disk]
      solution: RAM is volatile and holds only the work in progress. That is why unsaved work is lost in a power cut.
    hi:
      stem: बिजली बंद होने पर इनमें से किसका डेटा मिट जाता है?
      options: [RAM, ROM, पेन ड्राइव, हार्ड डिस्क]
      solution: RAM अस्थायी (वोलेटाइल) मेमोरी है, जिसमें केवल चालू काम रहता है। इसीलिए बिजली जाने पर बिना सेव किया काम खो जाता है।
  - id: computers-006
    topicId: software-and-data
    level: easy
    en:
      stem: Which of these is an operating system?
      options: [Linux, Oracle, Python, Photoshop]
      solution: An operating system manages the hardware and runs other programs. Windows and Android are other examples.
    hi:
      stem: इनमें से कौन-सा ऑपरेटिंग सिस्टम है?
      options: [लिनक्स, ओरेकल, पायथन, फ़ोटोशॉप]
      solution: ऑपरेटिंग सिस्टम हार्डवेयर को सँभालता है और दूसरे प्रोग्राम चलाता है। विंडोज़ और एंड्रॉइड इसके अन्य उदाहरण हैं।
  - id: computers-007
    topicId: software-and-data
    level: easy
    en:
      stem: Which digits does the binary number system use?
      options: [0 and 1, 1 and 2, 0 to 7, 0 to 9]
      solution: Binary has only 0 and 1, which match the off and on states of a circuit. Octal uses 0 to 7.
    hi:
      stem: बाइनरी संख्या पद्धति में कौन-से अंक प्रयुक्त होते हैं?
      options: [0 और 1, 1 और 2, 0 से 7, 0 से 9]
      solution: बाइनरी में केवल 0 और 1 होते हैं, जो परिपथ की बंद और चालू अवस्था दर्शाते हैं। ऑक्टल में 0 से 7 तक अंक होते हैं।
  - id: computers-008
    topicId: software-and-data
    level: easy
    en:
      stem: What is an error in a computer program called?
      options: [Bug, Byte, Cookie, Cursor]
      solution: A bug makes a program behave wrongly. Finding and removing bugs is called debugging.
    hi:
      stem: कंप्यूटर प्रोग्राम की त्रुटि क्या कहलाती है?
      options: [बग, बाइट, कुकी, कर्सर]
      solution: बग के कारण प्रोग्राम गलत ढंग से चलता है। इन्हें खोजकर दूर करना डिबगिंग कहलाता है।
  - id: computers-009
    topicId: software-and-data
    level: easy
    en:
      stem: What is starting a computer and loading its operating system called?
      options: [Booting, Formatting, Browsing, Scanning]
      solution: Starting from power off is a cold boot. Restarting a running computer is a warm boot.
    hi:
      stem: कंप्यूटर चालू होने और ऑपरेटिंग सिस्टम लोड होने की प्रक्रिया क्या कहलाती है?
      options: [बूटिंग, फ़ॉर्मेटिंग, ब्राउज़िंग, स्कैनिंग]
      solution: बंद कंप्यूटर को चालू करना कोल्ड बूट है। चालू कंप्यूटर को रीस्टार्ट करना वार्म बूट है।
  - id: computers-010
    topicId: software-and-data
    level: easy
    en:
      stem: Which extension belongs to an image file?
      options: [.jpg, .txt, .exe, .wav]
      solution: Photographs are commonly saved as .jpg files. A .txt file holds plain text, .exe a program and .wav sound.
    hi:
      stem: कौन-सा एक्सटेंशन चित्र फ़ाइल का है?
      options: [.jpg, .txt, .exe, .wav]
      solution: फ़ोटो प्रायः .jpg फ़ाइल में सहेजे जाते हैं। .txt में सादा पाठ, .exe में प्रोग्राम और .wav में ध्वनि होती है।
  - id: computers-011
    topicId: office-applications
    level: easy
    en:
      stem: Which shortcut pastes copied text in Windows?
      options: [Ctrl + V, Ctrl + P, Ctrl + C, Ctrl + X]
      solution: Ctrl + V pastes what Ctrl + C has copied or Ctrl + X has cut. Ctrl + P prints.
    hi:
      stem: विंडोज़ में कॉपी किया गया पाठ किस शॉर्टकट से पेस्ट होता है?
      options: [Ctrl + V, Ctrl + P, Ctrl + C, Ctrl + X]
      solution: Ctrl + C से कॉपी या Ctrl + X से कट किया पाठ Ctrl + V से पेस्ट होता है। Ctrl + P प्रिंट के लिए है।
  - id: computers-012
    topicId: office-applications
    level: easy
    en:
      stem: Which Microsoft Office program is made for slide presentations?
      options: [PowerPoint, Excel, Access, Outlook]
      solution: PowerPoint arranges text and pictures on slides. Excel is for spreadsheets, Access for databases and Outlook for email.
    hi:
      stem: माइक्रोसॉफ़्ट ऑफ़िस का कौन-सा प्रोग्राम स्लाइड प्रस्तुति बनाने के लिए है?
      options: [पावरपॉइंट, एक्सेल, एक्सेस, आउटलुक]
      solution: पावरपॉइंट में पाठ और चित्र स्लाइडों पर सजाए जाते हैं। एक्सेल स्प्रेडशीट, एक्सेस डेटाबेस और आउटलुक ईमेल के लिए है।
  - id: computers-013
    topicId: office-applications
    level: easy
    en:
      stem: In a spreadsheet, what is the box where a row meets a column called?
      options: [Cell, Range, Sheet, Chart]
      solution: A cell is named by its column letter and row number. A block of cells is a range.
    hi:
      stem: स्प्रेडशीट में पंक्ति और स्तंभ के मिलने से बना खाना क्या कहलाता है?
      options: [सेल, रेंज, शीट, चार्ट]
      solution: सेल का नाम उसके स्तंभ के अक्षर और पंक्ति की संख्या से बनता है। सेलों का समूह रेंज कहलाता है।
  - id: computers-014
    topicId: office-applications
    level: easy
    en:
      stem: Which shortcut undoes the last action in MS Word?
      options: [Ctrl + Z, Ctrl + U, Ctrl + Y, Ctrl + S]
      solution: Ctrl + Z undoes an action and Ctrl + Y redoes it. Ctrl + U underlines text.
    hi:
      stem: एमएस वर्ड में पिछली क्रिया को पूर्ववत (अनडू) करने का शॉर्टकट क्या है?
      options: [Ctrl + Z, Ctrl + U, Ctrl + Y, Ctrl + S]
      solution: Ctrl + Z क्रिया को पूर्ववत करता है और Ctrl + Y उसे दोहराता है। Ctrl + U पाठ को रेखांकित करता है।
  - id: computers-015
    topicId: office-applications
    level: easy
    en:
      stem: Which key erases the character to the left of the cursor on a Windows keyboard?
      options: [Backspace, Delete, Insert, Caps Lock]
      solution: Backspace erases to the left. Delete erases the character to the right of the cursor.
    hi:
      stem: विंडोज़ कीबोर्ड की कौन-सी कुंजी कर्सर के बाईं ओर का अक्षर मिटाती है?
      options: [Backspace, Delete, Insert, Caps Lock]
      solution: Backspace बाईं ओर का अक्षर मिटाती है। Delete कर्सर के दाईं ओर का अक्षर मिटाती है।
  - id: computers-016
    topicId: internet-and-security
    level: easy
    en:
      stem: Which of these is a web browser?
      options: [Firefox, Gmail, Android, WhatsApp]
      solution: A browser fetches and shows web pages. Chrome, Edge and Safari are other browsers.
    hi:
      stem: इनमें से कौन-सा वेब ब्राउज़र है?
      options: [फ़ायरफ़ॉक्स, जीमेल, एंड्रॉइड, व्हाट्सऐप]
      solution: ब्राउज़र वेब पेज लाकर दिखाता है। क्रोम, एज और सफ़ारी अन्य ब्राउज़र हैं।
  - id: computers-017
    topicId: internet-and-security
    level: easy
    en:
      stem: Which symbol separates the user name from the domain in an email address?
      options: ["@", "#", "&", "%"]
      solution: The symbol is read as ‘at’. The part after it names the domain that receives the mail.
    hi:
      stem: ईमेल पते में कौन-सा चिह्न उपयोगकर्ता के नाम को डोमेन से अलग करता है?
      options: ["@", "#", "&", "%"]
      solution: इस चिह्न को ‘ऐट’ पढ़ते हैं। इसके बाद का भाग मेल पाने वाले डोमेन का नाम होता है।
  - id: computers-018
    topicId: internet-and-security
    level: easy
    en:
      stem: What is unwanted email sent in bulk called?
      options: [Spam, Draft, Blog, Attachment]
      solution: Spam often carries advertisements or frauds. Mail services filter it into a separate folder.
    hi:
      stem: थोक में भेजे गए अवांछित ईमेल क्या कहलाते हैं?
      options: [स्पैम, ड्राफ़्ट, ब्लॉग, अटैचमेंट]
      solution: स्पैम में प्रायः विज्ञापन या ठगी के संदेश होते हैं। मेल सेवाएँ इन्हें छाँटकर अलग फ़ोल्डर में डालती हैं।
  - id: computers-019
    topicId: internet-and-security
    level: easy
    en:
      stem: What is sending a file from your computer to a website called?
      options: [Uploading, Downloading, Installing, Bookmarking]
      solution: Adding a photo to an online form is uploading. Saving a file from a website to your device is downloading.
    hi:
      stem: अपने कंप्यूटर से किसी वेबसाइट पर फ़ाइल भेजना क्या कहलाता है?
      options: [अपलोड करना, डाउनलोड करना, इंस्टॉल करना, बुकमार्क करना]
      solution: ऑनलाइन फ़ॉर्म में फ़ोटो लगाना अपलोड करना है। वेबसाइट से फ़ाइल अपने उपकरण में लेना डाउनलोड करना है।
  - id: computers-020
    topicId: internet-and-security
    level: easy
    en:
      stem: What does LAN stand for?
      options: [Local Area Network, Large Area Network, Linked Access Network, Local Access Node]
      solution: A LAN joins computers in a small area, such as an office or a school. A WAN spans cities or countries.
    hi:
      stem: LAN का पूरा नाम क्या है?
      options: [लोकल एरिया नेटवर्क, लार्ज एरिया नेटवर्क, लिंक्ड एक्सेस नेटवर्क, लोकल एक्सेस नोड]
      solution: LAN कार्यालय या विद्यालय जैसे छोटे क्षेत्र के कंप्यूटर जोड़ता है। WAN शहरों या देशों तक फैला होता है।
  - id: computers-021
    topicId: hardware-and-memory
    level: medium
    en:
      stem: Which component marked the second generation of computers?
      options: [Transistor, Vacuum tube, Integrated circuit, Microprocessor]
      solution: Transistors replaced the vacuum tubes of the first generation. Integrated circuits marked the third and microprocessors the fourth.
    hi:
      stem: दूसरी पीढ़ी के कंप्यूटरों का मुख्य घटक क्या था?
      options: [ट्रांज़िस्टर, वैक्यूम ट्यूब, इंटीग्रेटेड सर्किट, माइक्रोप्रोसेसर]
      solution: ट्रांज़िस्टर ने पहली पीढ़ी की वैक्यूम ट्यूब की जगह ली। तीसरी पीढ़ी में इंटीग्रेटेड सर्किट और चौथी में माइक्रोप्रोसेसर आए।
  - id: computers-022
    topicId: hardware-and-memory
    level: medium
    en:
      stem: Which technology reads the code printed in special ink at the foot of a bank cheque?
      options: [MICR, OMR, RFID, QR scanning]
      solution: Magnetic Ink Character Recognition reads the cheque and branch numbers. OMR reads the marked bubbles on answer sheets.
    hi:
      stem: बैंक चेक के नीचे विशेष स्याही से छपा कोड किस तकनीक से पढ़ा जाता है?
      options: [MICR, OMR, RFID, QR स्कैनिंग]
      solution: मैग्नेटिक इंक कैरेक्टर रिकग्निशन से चेक और शाखा की संख्या पढ़ी जाती है। OMR उत्तर पत्रक के भरे गोले पढ़ता है।
  - id: computers-023
    topicId: hardware-and-memory
    level: medium
    en:
      stem: Which of these is an impact printer?
      options: [Dot matrix, Laser, Inkjet, Direct thermal]
      solution: Its pins strike an inked ribbon against the paper, so it can make carbon copies. The others print without striking.
    hi:
      stem: इनमें से कौन-सा इम्पैक्ट प्रिंटर है?
      options: [डॉट मैट्रिक्स, लेज़र, इंकजेट, डायरेक्ट थर्मल]
      solution: इसकी पिनें स्याही वाले रिबन पर चोट करती हैं, इसलिए इससे कार्बन प्रतियाँ बन सकती हैं। शेष बिना चोट किए छापते हैं।
  - id: computers-024
    topicId: hardware-and-memory
    level: medium
    en:
      stem: In which unit is a processor's clock speed stated?
      options: [Gigahertz, Gigabyte, Dots per inch, Bits per second]
      solution: One gigahertz is a billion clock cycles a second. Gigabytes measure storage, and dots per inch print quality.
    hi:
      stem: प्रोसेसर की क्लॉक स्पीड किस इकाई में बताई जाती है?
      options: [गीगाहर्ट्ज़, गीगाबाइट, डॉट प्रति इंच, बिट प्रति सेकंड]
      solution: एक गीगाहर्ट्ज़ का अर्थ प्रति सेकंड एक अरब चक्र है। गीगाबाइट भंडारण की और डॉट प्रति इंच छपाई की गुणवत्ता की इकाई है।
  - id: computers-025
    topicId: hardware-and-memory
    level: medium
    en:
      stem: Which organisation developed the PARAM supercomputers?
      options: [C-DAC, DRDO, ISRO, BARC]
      solution: The Centre for Development of Advanced Computing in Pune unveiled PARAM 8000 in 1991. Vijay Bhatkar led the work.
    hi:
      stem: परम सुपरकंप्यूटर किस संस्था ने विकसित किए?
      options: [सी-डैक, डीआरडीओ, इसरो, बार्क]
      solution: पुणे के प्रगत संगणन विकास केंद्र (सी-डैक) ने 1991 में परम 8000 प्रस्तुत किया। इस कार्य का नेतृत्व विजय भटकर ने किया।
  - id: computers-026
    topicId: software-and-data
    level: medium
    en:
      stem: Which program translates a whole high-level program into machine code before it runs?
      options: [Compiler, Interpreter, Assembler, Debugger]
      solution: A compiler translates everything first, while an interpreter works statement by statement. An assembler translates assembly language.
    hi:
      stem: कौन-सा प्रोग्राम उच्च स्तरीय भाषा के पूरे प्रोग्राम को चलने से पहले मशीन कोड में बदलता है?
      options: [कंपाइलर, इंटरप्रेटर, असेंबलर, डिबगर]
      solution: कंपाइलर पहले पूरा अनुवाद करता है, जबकि इंटरप्रेटर एक-एक कथन पर काम करता है। असेंबलर असेंबली भाषा का अनुवाद करता है।
  - id: computers-027
    topicId: software-and-data
    level: medium
    en:
      stem: What is the decimal value of the binary number 1101?
      options: ["13", "11", "14", "15"]
      solution: The place values are 8, 4, 2 and 1. Adding those that hold a one gives 8 + 4 + 1 = 13.
    hi:
      stem: बाइनरी संख्या 1101 का दशमलव मान क्या है?
      options: ["13", "11", "14", "15"]
      solution: स्थानीय मान 8, 4, 2 और 1 हैं। जिन स्थानों पर एक है, उन्हें जोड़ने पर 8 + 4 + 1 = 13 मिलता है।
  - id: computers-028
    topicId: software-and-data
    level: medium
    en:
      stem: Which software lets the operating system communicate with a particular printer?
      options: [Device driver, Word processor, File compressor, Web server]
      solution: A driver turns general commands into those that one device understands. It is a kind of system software.
    hi:
      stem: कौन-सा सॉफ़्टवेयर ऑपरेटिंग सिस्टम को किसी विशेष प्रिंटर से संपर्क करने देता है?
      options: [डिवाइस ड्राइवर, वर्ड प्रोसेसर, फ़ाइल कंप्रेसर, वेब सर्वर]
      solution: ड्राइवर सामान्य निर्देशों को उस उपकरण की समझ में आने वाले निर्देशों में बदलता है। यह सिस्टम सॉफ़्टवेयर का एक प्रकार है।
  - id: computers-029
    topicId: software-and-data
    level: medium
    en:
      stem: Which language is designed for querying relational databases?
      options: [SQL, HTML, CSS, FORTRAN]
      solution: Structured Query Language reads and changes data held in tables. HTML and CSS describe web pages.
    hi:
      stem: रिलेशनल डेटाबेस से जानकारी निकालने के लिए कौन-सी भाषा बनाई गई है?
      options: [SQL, HTML, CSS, FORTRAN]
      solution: स्ट्रक्चर्ड क्वेरी लैंग्वेज से तालिकाओं का डेटा पढ़ा और बदला जाता है। HTML और CSS वेब पेज बनाने के लिए हैं।
  - id: computers-030
    topicId: software-and-data
    level: medium
    en:
      stem: What makes software ‘open source’?
      options: [Anyone may study and change its code, Anyone may try it free for a month, It runs on every operating system, It works without an internet connection]
      solution: Its licence lets people read, change and share the source code. Software can be free of charge without being open source.
    hi:
      stem: किसी सॉफ़्टवेयर को ‘ओपन सोर्स’ कब कहते हैं?
      options: [जब कोई भी उसका कोड पढ़ और बदल सके, जब कोई भी उसे एक माह मुफ़्त चला सके, जब वह हर ऑपरेटिंग सिस्टम पर चले, जब वह इंटरनेट कनेक्शन के बिना चले]
      solution: उसका लाइसेंस सोर्स कोड पढ़ने, बदलने और बाँटने की अनुमति देता है। हर मुफ़्त सॉफ़्टवेयर ओपन सोर्स नहीं होता।
  - id: computers-031
    topicId: office-applications
    level: medium
    en:
      stem: Which feature of MS Word makes personalised copies of one letter for many people?
      options: [Mail Merge, Track Changes, AutoCorrect, Format Painter]
      solution: Mail Merge fills a main document with names and addresses from a list. It can also print labels and envelopes.
    hi:
      stem: एमएस वर्ड की किस सुविधा से एक ही पत्र की अनेक लोगों के नाम वाली प्रतियाँ बनती हैं?
      options: [मेल मर्ज, ट्रैक चेंजेज़, ऑटोकरेक्ट, फ़ॉर्मेट पेंटर]
      solution: मेल मर्ज मुख्य दस्तावेज़ में सूची से नाम और पते भरता है। इससे लेबल और लिफ़ाफ़े भी छापे जा सकते हैं।
  - id: computers-032
    topicId: office-applications
    level: medium
    en:
      stem: Which key starts a PowerPoint slide show from the first slide?
      options: [F5, F1, F7, F12]
      solution: F5 starts from the beginning, and Shift + F5 from the current slide. Esc ends the show.
    hi:
      stem: पावरपॉइंट में किस कुंजी से स्लाइड शो पहली स्लाइड से शुरू होता है?
      options: [F5, F1, F7, F12]
      solution: F5 से शो आरंभ से और Shift + F5 से वर्तमान स्लाइड से चलता है। Esc से शो बंद होता है।
  - id: computers-033
    topicId: office-applications
    level: medium
    en:
      stem: What is the default extension of a workbook in recent versions of Excel?
      options: [.xlsx, .docx, .pptx, .accdb]
      solution: Excel has used .xlsx since its 2007 version. Word uses .docx and PowerPoint .pptx.
    hi:
      stem: एक्सेल के नए संस्करणों में वर्कबुक का डिफ़ॉल्ट एक्सटेंशन क्या है?
      options: [.xlsx, .docx, .pptx, .accdb]
      solution: एक्सेल में 2007 के संस्करण से .xlsx का प्रयोग होता है। वर्ड में .docx और पावरपॉइंट में .pptx होता है।
  - id: computers-034
    topicId: office-applications
    level: medium
    en:
      stem: Which shortcut deletes a file in Windows without sending it to the Recycle Bin?
      options: [Shift + Delete, Ctrl + Delete, Alt + Delete, Shift + Backspace]
      solution: Shift + Delete skips the Recycle Bin. A file removed with Delete alone can normally be restored from there.
    hi:
      stem: विंडोज़ में किस शॉर्टकट से फ़ाइल रीसायकल बिन में जाए बिना मिट जाती है?
      options: [Shift + Delete, Ctrl + Delete, Alt + Delete, Shift + Backspace]
      solution: Shift + Delete से फ़ाइल रीसायकल बिन में नहीं जाती। केवल Delete से हटाई फ़ाइल सामान्यतः वहाँ से वापस लाई जा सकती है।
  - id: computers-035
    topicId: office-applications
    level: medium
    en:
      stem: Which page orientation makes a page wider than it is tall?
      options: [Landscape, Portrait, Justified, Mirror margins]
      solution: Landscape suits wide tables and charts. Portrait, the default in Word, is taller than it is wide.
    hi:
      stem: किस पेज ओरिएंटेशन में पृष्ठ की चौड़ाई उसकी ऊँचाई से अधिक होती है?
      options: [लैंडस्केप, पोर्ट्रेट, जस्टिफ़ाइड, मिरर मार्जिन]
      solution: लैंडस्केप चौड़ी तालिकाओं और चार्ट के लिए उपयुक्त है। वर्ड के डिफ़ॉल्ट पोर्ट्रेट में ऊँचाई अधिक होती है।
  - id: computers-036
    topicId: internet-and-security
    level: medium
    en:
      stem: Who invented the World Wide Web?
      options: [Tim Berners-Lee, Vint Cerf, Ray Tomlinson, Douglas Engelbart]
      solution: He proposed it at CERN in 1989. Cerf helped design the internet's protocols, and Tomlinson pioneered network email.
    hi:
      stem: वर्ल्ड वाइड वेब का आविष्कार किसने किया?
      options: [टिम बर्नर्स-ली, विंट सर्फ़, रे टॉमलिंसन, डगलस एंगेलबार्ट]
      solution: उन्होंने 1989 में सर्न में इसका प्रस्ताव रखा। सर्फ़ ने इंटरनेट के प्रोटोकॉल बनाने में योगदान दिया और टॉमलिंसन ने नेटवर्क ईमेल शुरू किया।
  - id: computers-037
    topicId: internet-and-security
    level: medium
    en:
      stem: A message pretends to come from a bank and asks for your password. What is this fraud called?
      options: [Phishing, Caching, Streaming, Encryption]
      solution: Phishing uses fake messages or sites to steal secrets. A real bank never asks for a password or an OTP.
    hi:
      stem: एक संदेश बैंक का होने का दिखावा कर आपका पासवर्ड माँगता है। यह ठगी क्या कहलाती है?
      options: [फ़िशिंग, कैशिंग, स्ट्रीमिंग, एन्क्रिप्शन]
      solution: फ़िशिंग में नकली संदेश या साइट से गोपनीय जानकारी चुराई जाती है। असली बैंक कभी पासवर्ड या ओटीपी नहीं माँगता।
  - id: computers-038
    topicId: internet-and-security
    level: medium
    en:
      stem: Which email field sends a copy without showing that address to the other recipients?
      options: [Bcc, Cc, To, Reply-To]
      solution: Bcc stands for blind carbon copy. Addresses in To and Cc are visible to everyone who gets the mail.
    hi:
      stem: ईमेल के किस खाने में लिखा पता दूसरे प्राप्तकर्ताओं को दिखे बिना प्रति पाता है?
      options: [Bcc, Cc, To, Reply-To]
      solution: Bcc का अर्थ ब्लाइंड कार्बन कॉपी है। To और Cc के पते मेल पाने वाले सभी लोगों को दिखते हैं।
  - id: computers-039
    topicId: internet-and-security
    level: medium
    en:
      stem: What allows or blocks network traffic according to security rules?
      options: [Firewall, Repeater, Modem, Search engine]
      solution: A firewall checks traffic entering or leaving a network. It can be software or a separate device.
    hi:
      stem: सुरक्षा नियमों के अनुसार नेटवर्क ट्रैफ़िक को कौन रोकता या जाने देता है?
      options: [फ़ायरवॉल, रिपीटर, मॉडेम, सर्च इंजन]
      solution: फ़ायरवॉल नेटवर्क में आने-जाने वाले ट्रैफ़िक की जाँच करता है। यह सॉफ़्टवेयर या अलग उपकरण हो सकता है।
  - id: computers-040
    topicId: internet-and-security
    level: medium
    en:
      stem: What does URL stand for?
      options: [Uniform Resource Locator, Universal Routing Language, Unified Remote Link, Uniform Record Locator]
      solution: A URL is the address of a resource on the web. It gives the protocol, the domain name and the path.
    hi:
      stem: URL का पूरा नाम क्या है?
      options: [यूनिफ़ॉर्म रिसोर्स लोकेटर, यूनिवर्सल राउटिंग लैंग्वेज, यूनिफ़ाइड रिमोट लिंक, यूनिफ़ॉर्म रिकॉर्ड लोकेटर]
      solution: URL वेब पर किसी संसाधन का पता है। इसमें प्रोटोकॉल, डोमेन नाम और पाथ होते हैं।
  - id: computers-041
    topicId: hardware-and-memory
    level: hard
    en:
      stem: Which register holds the address of the next instruction to be fetched?
      options: [Program counter, Accumulator, Instruction register, Stack pointer]
      solution: The program counter moves on after each fetch. The instruction register holds the instruction being carried out.
    hi:
      stem: किस रजिस्टर में अगले लाए जाने वाले निर्देश का पता रहता है?
      options: [प्रोग्राम काउंटर, एक्युमुलेटर, इंस्ट्रक्शन रजिस्टर, स्टैक पॉइंटर]
      solution: हर निर्देश लाने के बाद प्रोग्राम काउंटर आगे बढ़ता है। इंस्ट्रक्शन रजिस्टर में वह निर्देश रहता है जो चल रहा है।
  - id: computers-042
    topicId: hardware-and-memory
    level: hard
    en:
      stem: Which memory is erased by exposing it to ultraviolet light?
      options: [EPROM, EEPROM, PROM, Flash memory]
      solution: An EPROM has a quartz window for this. EEPROM and flash are erased electrically, and a PROM cannot be erased.
    hi:
      stem: किस मेमोरी को पराबैंगनी प्रकाश से मिटाया जाता है?
      options: [EPROM, EEPROM, PROM, फ़्लैश मेमोरी]
      solution: इसके लिए EPROM में क्वार्ट्ज़ की खिड़की होती है। EEPROM और फ़्लैश विद्युत से मिटती हैं और PROM मिटाई नहीं जा सकती।
  - id: computers-043
    topicId: hardware-and-memory
    level: hard
    en:
      stem: Which logic gate gives an output of 1 only when its two inputs differ?
      options: [XOR, NOR, NAND, XNOR]
      solution: Exclusive OR gives 0 for equal inputs and 1 for unequal ones. XNOR does the opposite.
    hi:
      stem: कौन-सा लॉजिक गेट केवल तभी आउटपुट 1 देता है जब उसके दोनों इनपुट अलग हों?
      options: [XOR, NOR, NAND, XNOR]
      solution: एक्सक्लूसिव OR समान इनपुट पर 0 और असमान इनपुट पर 1 देता है। XNOR इसका उलटा करता है।
  - id: computers-044
    topicId: hardware-and-memory
    level: hard
    en:
      stem: What is the time that a hard disk's head takes to reach the right track called?
      options: [Seek time, Rotational latency, Transfer time, Turnaround time]
      solution: Seek time covers the movement of the head. Rotational latency is the further wait for the sector to come round.
    hi:
      stem: हार्ड डिस्क के हेड को सही ट्रैक तक पहुँचने में लगा समय क्या कहलाता है?
      options: [सीक टाइम, रोटेशनल लेटेंसी, ट्रांसफ़र टाइम, टर्नअराउंड टाइम]
      solution: सीक टाइम हेड के खिसकने का समय है। इसके बाद सेक्टर के घूमकर आने की प्रतीक्षा रोटेशनल लेटेंसी है।
  - id: computers-045
    topicId: hardware-and-memory
    level: hard
    en:
      stem: What is the central idea of the von Neumann architecture?
      options: [Programs and data share one memory, Programs and data use separate memories, Every program has its own processor, Programs are wired into the circuits]
      solution: Instructions are stored in memory just like data, so a new task needs no rewiring. Separate memories mark the Harvard architecture.
    hi:
      stem: वॉन न्यूमैन आर्किटेक्चर का मूल विचार क्या है?
      options: [प्रोग्राम और डेटा एक ही मेमोरी में रहते हैं, प्रोग्राम और डेटा अलग-अलग मेमोरी में रहते हैं, हर प्रोग्राम का अपना प्रोसेसर होता है, प्रोग्राम तारों से परिपथ में जुड़े होते हैं]
      solution: निर्देश डेटा की तरह मेमोरी में रखे जाते हैं, इसलिए नए काम के लिए तार नहीं बदलने पड़ते। अलग मेमोरी हार्वर्ड आर्किटेक्चर में होती है।
  - id: computers-046
    topicId: software-and-data
    level: hard
    en:
      stem: Which technique uses disk space to run programs larger than the available RAM?
      options: [Virtual memory, Disk defragmentation, Cache memory, Disk mirroring]
      solution: The operating system moves pages between RAM and disk as they are needed. Too much of this swapping is called thrashing.
    hi:
      stem: किस तकनीक में डिस्क का उपयोग कर उपलब्ध RAM से बड़े प्रोग्राम चलाए जाते हैं?
      options: [वर्चुअल मेमोरी, डिस्क डीफ़्रैगमेंटेशन, कैश मेमोरी, डिस्क मिररिंग]
      solution: ऑपरेटिंग सिस्टम ज़रूरत के अनुसार पेजों को RAM और डिस्क के बीच बदलता है। अत्यधिक अदला-बदली थ्रैशिंग कहलाती है।
  - id: computers-047
    topicId: software-and-data
    level: hard
    en:
      stem: What is the decimal value of the hexadecimal number 2F?
      options: ["47", "35", "46", "215"]
      solution: Hexadecimal has base 16, and F stands for 15. So the value is 2 × 16 + 15 = 47.
    hi:
      stem: हेक्साडेसिमल संख्या 2F का दशमलव मान क्या है?
      options: ["47", "35", "46", "215"]
      solution: हेक्साडेसिमल का आधार 16 है और F का मान 15 है। अतः मान 2 × 16 + 15 = 47 है।
  - id: computers-048
    topicId: software-and-data
    level: hard
    en:
      stem: Which data structure removes the most recently added item first?
      options: [Stack, Queue, Binary tree, Hash table]
      solution: A stack is last in, first out, like a pile of plates. A queue is first in, first out.
    hi:
      stem: किस डेटा संरचना में सबसे बाद में जोड़ा गया तत्व सबसे पहले निकलता है?
      options: [स्टैक, क्यू, बाइनरी ट्री, हैश टेबल]
      solution: प्लेटों के ढेर की तरह स्टैक में अंत में आया तत्व पहले निकलता है। क्यू में पहले आया तत्व पहले निकलता है।
  - id: computers-049
    topicId: software-and-data
    level: hard
    en:
      stem: In a flowchart, which shape shows a decision?
      options: [Diamond, Rectangle, Oval, Parallelogram]
      solution: A diamond holds a question with branches for the answers. A rectangle is a process, and a parallelogram is input or output.
    hi:
      stem: फ़्लोचार्ट में निर्णय किस आकृति से दिखाया जाता है?
      options: [डायमंड, आयत, अंडाकार, समांतर चतुर्भुज]
      solution: डायमंड में प्रश्न होता है और उत्तर के अनुसार शाखाएँ निकलती हैं। आयत प्रक्रिया को और समांतर चतुर्भुज इनपुट या आउटपुट को दिखाता है।
  - id: computers-050
    topicId: software-and-data
    level: hard
    en:
      stem: Two processes each wait for ever for a resource that the other holds. What is this called?
      options: [Deadlock, Spooling, Paging, Multitasking]
      solution: In a deadlock neither process can go on until one is stopped or gives up its resource. Spooling queues jobs for a slow device.
    hi:
      stem: दो प्रोसेस एक-दूसरे के पास रुके संसाधन की अनंत प्रतीक्षा करते रहते हैं। यह स्थिति क्या कहलाती है?
      options: [डेडलॉक, स्पूलिंग, पेजिंग, मल्टीटास्किंग]
      solution: डेडलॉक में कोई प्रोसेस तब तक नहीं बढ़ता जब तक एक को रोका न जाए या वह संसाधन न छोड़े। स्पूलिंग धीमे उपकरण के कामों की कतार बनाती है।
  - id: computers-051
    topicId: office-applications
    level: hard
    en:
      stem: Which Excel function counts all non-empty cells, whether they hold numbers or text?
      options: [COUNTA, COUNT, COUNTBLANK, SUMIF]
      solution: COUNTA counts every cell that holds something. COUNT counts only cells with numbers.
    hi:
      stem: एक्सेल का कौन-सा फ़ंक्शन संख्या या पाठ वाले सभी भरे हुए सेल गिनता है?
      options: [COUNTA, COUNT, COUNTBLANK, SUMIF]
      solution: COUNTA हर उस सेल को गिनता है जिसमें कुछ है। COUNT केवल संख्या वाले सेल गिनता है।
  - id: computers-052
    topicId: office-applications
    level: hard
    en:
      stem: In MS Word, what is the extra margin left for binding called?
      options: [Gutter, Indent, Footer, Kerning]
      solution: The gutter keeps text from being hidden in the binding. Kerning adjusts the space between letters.
    hi:
      stem: एमएस वर्ड में जिल्दसाज़ी के लिए छोड़ा गया अतिरिक्त हाशिया क्या कहलाता है?
      options: [गटर, इंडेंट, फ़ुटर, कर्निंग]
      solution: गटर के कारण पाठ जिल्द में नहीं दबता। कर्निंग अक्षरों के बीच की दूरी ठीक करती है।
  - id: computers-053
    topicId: office-applications
    level: hard
    en:
      stem: Which shortcut inserts a new slide in PowerPoint for Windows?
      options: [Ctrl + M, Ctrl + N, Ctrl + K, Ctrl + L]
      solution: Ctrl + M adds a slide, whereas Ctrl + N opens a new presentation. Ctrl + K inserts a hyperlink.
    hi:
      stem: विंडोज़ के पावरपॉइंट में नई स्लाइड जोड़ने का शॉर्टकट क्या है?
      options: [Ctrl + M, Ctrl + N, Ctrl + K, Ctrl + L]
      solution: Ctrl + M स्लाइड जोड़ता है, जबकि Ctrl + N नई प्रस्तुति खोलता है। Ctrl + K हाइपरलिंक जोड़ता है।
  - id: computers-054
    topicId: office-applications
    level: hard
    en:
      stem: Which Excel feature keeps the heading row in view while you scroll?
      options: [Freeze Panes, Wrap Text, Merge Cells, Conditional Formatting]
      solution: Freeze Panes, on the View tab, locks chosen rows or columns on the screen. Wrap Text shows long text on several lines.
    hi:
      stem: एक्सेल की किस सुविधा से स्क्रॉल करते समय शीर्षक पंक्ति दिखती रहती है?
      options: [फ़्रीज़ पेन्स, रैप टेक्स्ट, मर्ज सेल्स, कंडीशनल फ़ॉर्मेटिंग]
      solution: व्यू टैब का फ़्रीज़ पेन्स चुनी हुई पंक्तियों या स्तंभों को स्क्रीन पर स्थिर रखता है। रैप टेक्स्ट लंबे पाठ को कई पंक्तियों में दिखाता है।
  - id: computers-055
    topicId: office-applications
    level: hard
    en:
      stem: Which error does Excel show when a formula refers to a cell that has been deleted?
      options: ["#REF!", "#NAME?", "#VALUE!", "#NUM!"]
      solution: "#REF! means that a reference is no longer valid. #NAME? appears when a function's name is misspelt."
    hi:
      stem: सूत्र में प्रयुक्त सेल को ही हटा देने पर एक्सेल कौन-सी त्रुटि दिखाता है?
      options: ["#REF!", "#NAME?", "#VALUE!", "#NUM!"]
      solution: "#REF! का अर्थ है कि संदर्भ अब मान्य नहीं रहा। फ़ंक्शन का नाम गलत लिखने पर #NAME? आता है।"
  - id: computers-056
    topicId: internet-and-security
    level: hard
    en:
      stem: How long is an IPv6 address?
      options: [128 bits, 32 bits, 64 bits, 256 bits]
      solution: IPv6 uses 128 bits, written in hexadecimal groups. It was created because the 32-bit addresses of IPv4 were running out.
    hi:
      stem: IPv6 पता कितना लंबा होता है?
      options: [128 बिट, 32 बिट, 64 बिट, 256 बिट]
      solution: IPv6 में 128 बिट होते हैं, जो हेक्साडेसिमल समूहों में लिखे जाते हैं। IPv4 के 32 बिट वाले पते कम पड़ने पर इसे बनाया गया।
  - id: computers-057
    topicId: internet-and-security
    level: hard
    en:
      stem: At which layer of the OSI model does a router mainly work?
      options: [Network, Data link, Transport, Physical]
      solution: A router forwards packets by IP address at the network layer. A switch works at the data link layer and a hub at the physical layer.
    hi:
      stem: राउटर मुख्यतः OSI मॉडल की किस लेयर पर काम करता है?
      options: [नेटवर्क, डेटा लिंक, ट्रांसपोर्ट, फ़िज़िकल]
      solution: राउटर नेटवर्क लेयर पर IP पते से पैकेट आगे भेजता है। स्विच डेटा लिंक लेयर पर और हब फ़िज़िकल लेयर पर काम करता है।
  - id: computers-058
    topicId: internet-and-security
    level: hard
    en:
      stem: Which malware spreads across a network by itself, without attaching to another program?
      options: [Worm, Trojan horse, Macro virus, Keylogger]
      solution: A worm copies itself from machine to machine. A virus needs a host file, and a Trojan poses as useful software.
    hi:
      stem: कौन-सा मैलवेयर किसी दूसरे प्रोग्राम से जुड़े बिना नेटवर्क में अपने आप फैलता है?
      options: [वर्म, ट्रोजन हॉर्स, मैक्रो वायरस, कीलॉगर]
      solution: वर्म एक मशीन से दूसरी में अपनी प्रतियाँ बनाता है। वायरस को किसी फ़ाइल का सहारा चाहिए और ट्रोजन उपयोगी सॉफ़्टवेयर होने का दिखावा करता है।
  - id: computers-059
    topicId: internet-and-security
    level: hard
    en:
      stem: Which transmission mode lets both ends send, but only one at a time?
      options: [Half duplex, Full duplex, Simplex, Multiplex]
      solution: A walkie-talkie is half duplex. A telephone is full duplex, and a radio broadcast is simplex.
    hi:
      stem: किस संचार विधि में दोनों सिरे डेटा भेज सकते हैं, पर एक समय में केवल एक?
      options: [हाफ़ डुप्लेक्स, फ़ुल डुप्लेक्स, सिंप्लेक्स, मल्टीप्लेक्स]
      solution: वॉकी-टॉकी हाफ़ डुप्लेक्स है। टेलीफ़ोन फ़ुल डुप्लेक्स और रेडियो प्रसारण सिंप्लेक्स है।
  - id: computers-060
    topicId: internet-and-security
    level: hard
    en:
      stem: Which port does HTTPS use by default?
      options: ["443", "80", "25", "21"]
      solution: HTTPS, which encrypts web traffic with TLS, uses port 443. Plain HTTP uses port 80.
    hi:
      stem: HTTPS डिफ़ॉल्ट रूप से किस पोर्ट का उपयोग करता है?
      options: ["443", "80", "25", "21"]
      solution: वेब ट्रैफ़िक को TLS से एन्क्रिप्ट करने वाला HTTPS पोर्ट 443 का उपयोग करता है। सादा HTTP पोर्ट 80 पर चलता है।
  - id: computers-061
    topicId: hardware-and-memory
    level: advanced
    en:
      stem: |-
        Arrange these from fastest to slowest access.
        1. Main memory
        2. Hard disk
        3. Registers
        4. Cache
      options: ["3, 4, 1, 2", "4, 3, 1, 2", "4, 1, 3, 2", "3, 1, 4, 2"]
      solution: Registers are inside the processor's core, and cache comes next. Each step down to main memory and disk is slower but larger and cheaper.
    hi:
      stem: |-
        इन्हें सबसे तेज़ से सबसे धीमे के क्रम में रखिए।
        1. मुख्य मेमोरी
        2. हार्ड डिस्क
        3. रजिस्टर
        4. कैश
      options: ["3, 4, 1, 2", "4, 3, 1, 2", "4, 1, 3, 2", "3, 1, 4, 2"]
      solution: रजिस्टर प्रोसेसर के कोर में होते हैं और उनके बाद कैश आती है। मुख्य मेमोरी और डिस्क क्रमशः धीमी, पर बड़ी और सस्ती होती हैं।
  - id: computers-062
    topicId: hardware-and-memory
    level: advanced
    en:
      stem: Taking each unit as 1024 of the one below it, how many files of 512 KB fit in 2 GB?
      options: ["4096", "2048", "1024", "8192"]
      solution: 2 GB is 2048 MB, and each MB holds two such files. That makes 4096 files.
    hi:
      stem: यदि हर इकाई अपने से छोटी इकाई की 1024 गुनी हो, तो 2 GB में 512 KB की कितनी फ़ाइलें आएँगी?
      options: ["4096", "2048", "1024", "8192"]
      solution: 2 GB में 2048 MB होते हैं और हर MB में ऐसी दो फ़ाइलें आती हैं। इस तरह कुल 4096 फ़ाइलें आएँगी।
  - id: computers-063
    topicId: hardware-and-memory
    level: advanced
    en:
      stem: |-
        Which of these statements on memory chips is or are correct?
        1. DRAM must be refreshed again and again.
        2. SRAM keeps its data without power.
        3. SRAM is commonly used for cache.
      options: [1 and 3 only, 1 only, 2 and 3 only, 1 and 2 only]
      solution: DRAM stores bits in capacitors that leak, so it needs refreshing. SRAM is faster and suits cache, but it too needs power.
    hi:
      stem: |-
        मेमोरी चिप के बारे में कौन-सा/से कथन सही है/हैं?
        1. DRAM को बार-बार रिफ़्रेश करना पड़ता है।
        2. SRAM बिना बिजली के भी डेटा बनाए रखती है।
        3. कैश में सामान्यतः SRAM का प्रयोग होता है।
      options: [केवल 1 और 3, केवल 1, केवल 2 और 3, केवल 1 और 2]
      solution: DRAM के संधारित्रों से आवेश रिसता है, इसलिए उसे रिफ़्रेश करना पड़ता है। SRAM तेज़ है और कैश के लिए उपयुक्त है, पर उसे भी बिजली चाहिए।
  - id: computers-064
    topicId: hardware-and-memory
    level: advanced
    en:
      stem: A processor has 16 address lines, and each address holds one byte. How much memory can it address?
      options: [64 KB, 16 KB, 32 KB, 128 KB]
      solution: 16 lines give 2¹⁶ = 65536 addresses. Dividing by 1024 gives 64 KB.
    hi:
      stem: एक प्रोसेसर में 16 एड्रेस लाइनें हैं और हर पते पर एक बाइट रहता है। वह कितनी मेमोरी को एड्रेस कर सकता है?
      options: [64 KB, 16 KB, 32 KB, 128 KB]
      solution: 16 लाइनों से 2¹⁶ = 65536 पते बनते हैं। 1024 से भाग देने पर 64 KB मिलता है।
  - id: computers-065
    topicId: hardware-and-memory
    level: advanced
    en:
      stem: |-
        Match each storage device with the way it stores data.
        Devices: 1. Blu-ray disc, 2. Solid-state drive, 3. Backup tape
        Methods: a. Flash memory cells, b. Optical marks, c. Magnetised coating
      options: ["1-b, 2-a, 3-c", "1-b, 2-c, 3-a", "1-a, 2-c, 3-b", "1-c, 2-a, 3-b"]
      solution: A laser reads a Blu-ray disc, and a solid-state drive uses flash chips with no moving parts. Tape is magnetic and is read in sequence.
    hi:
      stem: |-
        भंडारण उपकरणों को डेटा रखने की विधि से सुमेलित कीजिए।
        उपकरण: 1. ब्लू-रे डिस्क, 2. सॉलिड-स्टेट ड्राइव, 3. बैकअप टेप
        विधि: a. फ़्लैश मेमोरी सेल, b. प्रकाशीय चिह्न, c. चुंबकीय परत
      options: ["1-b, 2-a, 3-c", "1-b, 2-c, 3-a", "1-a, 2-c, 3-b", "1-c, 2-a, 3-b"]
      solution: ब्लू-रे डिस्क लेज़र से पढ़ी जाती है और सॉलिड-स्टेट ड्राइव में बिना घूमने वाले पुर्ज़ों की फ़्लैश चिप होती हैं। टेप चुंबकीय है और क्रम से पढ़ा जाता है।
  - id: computers-066
    topicId: software-and-data
    level: advanced
    en:
      stem: What is the sum of the binary numbers 1011 and 0110, written in binary?
      options: ["10001", "01101", "10011", "01111"]
      solution: The numbers are 11 and 6, which add up to 17. Since 17 = 16 + 1, the binary form is 10001.
    hi:
      stem: बाइनरी संख्याओं 1011 और 0110 का योग बाइनरी में क्या होगा?
      options: ["10001", "01101", "10011", "01111"]
      solution: ये संख्याएँ 11 और 6 हैं, जिनका योग 17 है। चूँकि 17 = 16 + 1, इसका बाइनरी रूप 10001 है।
  - id: computers-067
    topicId: software-and-data
    level: advanced
    en:
      stem: |-
        Which of these statements on a relational database is or are correct?
        1. Two rows of a table may share a primary key value.
        2. A foreign key refers to a key of a related table.
        3. A column of a table is called a tuple.
      options: [2 only, 1 and 2 only, 2 and 3 only, 3 only]
      solution: A primary key is unique to each row, and a foreign key links tables. A tuple is a row; a column is an attribute.
    hi:
      stem: |-
        रिलेशनल डेटाबेस के बारे में कौन-सा/से कथन सही है/हैं?
        1. तालिका की दो पंक्तियों की प्राइमरी कुंजी समान हो सकती है।
        2. फ़ॉरेन कुंजी किसी संबंधित तालिका की कुंजी को संदर्भित करती है।
        3. तालिका का स्तंभ टपल कहलाता है।
      options: [केवल 2, केवल 1 और 2, केवल 2 और 3, केवल 3]
      solution: प्राइमरी कुंजी हर पंक्ति के लिए अलग होती है और फ़ॉरेन कुंजी तालिकाओं को जोड़ती है। टपल पंक्ति को कहते हैं; स्तंभ एट्रिब्यूट कहलाता है।
  - id: computers-068
    topicId: software-and-data
    level: advanced
    en:
      stem: |-
        Match each language with its creator.
        Languages: 1. C, 2. Java, 3. Python
        Creators: a. Dennis Ritchie, b. Guido van Rossum, c. James Gosling
      options: ["1-a, 2-c, 3-b", "1-c, 2-a, 3-b", "1-b, 2-a, 3-c", "1-a, 2-b, 3-c"]
      solution: Ritchie created C at Bell Labs, and Gosling created Java at Sun Microsystems. Van Rossum released Python in 1991.
    hi:
      stem: |-
        भाषाओं को उनके निर्माता से सुमेलित कीजिए।
        भाषा: 1. C, 2. जावा, 3. पायथन
        निर्माता: a. डेनिस रिची, b. गीडो वैन रोसम, c. जेम्स गॉसलिंग
      options: ["1-a, 2-c, 3-b", "1-c, 2-a, 3-b", "1-b, 2-a, 3-c", "1-a, 2-b, 3-c"]
      solution: रिची ने बेल लैब्स में C और गॉसलिंग ने सन माइक्रोसिस्टम्स में जावा बनाई। वैन रोसम ने 1991 में पायथन जारी की।
  - id: computers-069
    topicId: software-and-data
    level: advanced
    en:
      stem: |-
        Which statements about character codes are correct?
        1. Standard ASCII has 128 characters.
        2. Unicode includes the Devanagari script.
        3. ASCII gives ‘A’ and ‘a’ different codes.
      options: ["1, 2 and 3", 1 and 2 only, 2 and 3 only, 1 and 3 only]
      solution: ASCII is a 7-bit code in which ‘A’ is 65 and ‘a’ is 97. Unicode extends it to the world's scripts, including Devanagari.
    hi:
      stem: |-
        कैरेक्टर कोड के बारे में कौन-से कथन सही हैं?
        1. मानक ASCII में 128 कैरेक्टर हैं।
        2. यूनिकोड में देवनागरी लिपि शामिल है।
        3. ASCII में ‘A’ और ‘a’ के कोड अलग हैं।
      options: ["1, 2 और 3", केवल 1 और 2, केवल 2 और 3, केवल 1 और 3]
      solution: ASCII 7 बिट का कोड है, जिसमें ‘A’ 65 और ‘a’ 97 है। यूनिकोड इसे देवनागरी सहित विश्व की लिपियों तक बढ़ाता है।
  - id: computers-070
    topicId: software-and-data
    level: advanced
    en:
      stem: In 8-bit two's complement form, how is −5 written?
      options: ["11111011", "11111010", "10000101", "11111101"]
      solution: Start from 00000101 and invert every bit to get 11111010. Adding 1 gives 11111011.
    hi:
      stem: 8 बिट के टूज़ कॉम्प्लिमेंट रूप में −5 कैसे लिखा जाता है?
      options: ["11111011", "11111010", "10000101", "11111101"]
      solution: 00000101 के हर बिट को उलटने पर 11111010 मिलता है। इसमें 1 जोड़ने पर 11111011 बनता है।
  - id: computers-071
    topicId: office-applications
    level: advanced
    en:
      stem: In Excel, cell C1 holds =$A1+B$1. What does the formula become when it is copied to D3?
      options: [=$A3+C$1, =$B3+C$3, =$A1+B$1, =$A3+B$3]
      solution: The copy moves one column right and two rows down. Parts marked with $ stay fixed, so $A1 becomes $A3 and B$1 becomes C$1.
    hi:
      stem: एक्सेल के सेल C1 में =$A1+B$1 है। इसे D3 में कॉपी करने पर सूत्र क्या बनेगा?
      options: [=$A3+C$1, =$B3+C$3, =$A1+B$1, =$A3+B$3]
      solution: सूत्र एक स्तंभ दाएँ और दो पंक्ति नीचे जाता है। $ वाले भाग स्थिर रहते हैं, इसलिए $A1 से $A3 और B$1 से C$1 बनता है।
  - id: computers-072
    topicId: office-applications
    level: advanced
    en:
      stem: In Excel, A1 holds 10, A2 is empty, A3 holds 20 and A4 holds 0. What does =AVERAGE(A1:A4) return?
      options: ["10", "7.5", "15", "30"]
      solution: AVERAGE skips empty cells but counts zeros. The total of 30 is divided by 3, which gives 10.
    hi:
      stem: एक्सेल में A1 में 10 है, A2 खाली है, A3 में 20 और A4 में 0 है। =AVERAGE(A1:A4) का परिणाम क्या होगा?
      options: ["10", "7.5", "15", "30"]
      solution: AVERAGE खाली सेल छोड़ देता है, पर शून्य को गिनता है। योग 30 को 3 से भाग देने पर 10 मिलता है।
  - id: computers-073
    topicId: office-applications
    level: advanced
    en:
      stem: |-
        Match each MS Word shortcut with its action.
        Shortcuts: 1. Ctrl + E, 2. Ctrl + H, 3. Ctrl + Enter
        Actions: a. Page break, b. Find and replace, c. Centre the text
      options: ["1-c, 2-b, 3-a", "1-b, 2-c, 3-a", "1-a, 2-c, 3-b", "1-c, 2-a, 3-b"]
      solution: Ctrl + E centres a paragraph and Ctrl + H opens Replace. Ctrl + Enter starts a new page.
    hi:
      stem: |-
        एमएस वर्ड के शॉर्टकट को उनके कार्य से सुमेलित कीजिए।
        शॉर्टकट: 1. Ctrl + E, 2. Ctrl + H, 3. Ctrl + Enter
        कार्य: a. पेज ब्रेक, b. खोजना और बदलना, c. पाठ को बीच में लाना
      options: ["1-c, 2-b, 3-a", "1-b, 2-c, 3-a", "1-a, 2-c, 3-b", "1-c, 2-a, 3-b"]
      solution: Ctrl + E अनुच्छेद को बीच में लाता है और Ctrl + H रिप्लेस खोलता है। Ctrl + Enter से नया पृष्ठ शुरू होता है।
  - id: computers-074
    topicId: office-applications
    level: advanced
    en:
      stem: |-
        Which of these statements on PowerPoint is or are correct?
        1. A transition is an effect on one object within a slide.
        2. Hiding a slide deletes it from the file.
        3. A change to the Slide Master reaches all slides based on it.
      options: [3 only, 1 and 3 only, 2 and 3 only, 1 only]
      solution: A transition plays between slides, while an animation acts on an object. A hidden slide stays in the file and is only skipped in the show.
    hi:
      stem: |-
        पावरपॉइंट के बारे में कौन-सा/से कथन सही है/हैं?
        1. ट्रांज़िशन स्लाइड के भीतर किसी एक ऑब्जेक्ट पर लगा प्रभाव है।
        2. स्लाइड छिपाने पर वह फ़ाइल से मिट जाती है।
        3. स्लाइड मास्टर का बदलाव उस पर आधारित सभी स्लाइडों पर लागू होता है।
      options: [केवल 3, केवल 1 और 3, केवल 2 और 3, केवल 1]
      solution: ट्रांज़िशन दो स्लाइडों के बीच चलता है, जबकि एनिमेशन ऑब्जेक्ट पर लगता है। छिपी स्लाइड फ़ाइल में रहती है, केवल शो में नहीं दिखती।
  - id: computers-075
    topicId: office-applications
    level: advanced
    en:
      stem: In Excel, A1 holds 6. What does =IF(A1>6, A1*2, A1+2^3/4) return?
      options: ["8", "12", "3.5", "128"]
      solution: The test is false, so the last part is used. The power comes first and then the division, giving 6 + 8 ÷ 4 = 8.
    hi:
      stem: एक्सेल में A1 में 6 है। =IF(A1>6, A1*2, A1+2^3/4) का परिणाम क्या होगा?
      options: ["8", "12", "3.5", "128"]
      solution: शर्त असत्य है, इसलिए अंतिम भाग लागू होगा। पहले घात, फिर भाग हल करने पर 6 + 8 ÷ 4 = 8 मिलता है।
  - id: computers-076
    topicId: internet-and-security
    level: advanced
    en:
      stem: |-
        Match each protocol with its job.
        Protocols: 1. DNS, 2. DHCP, 3. SMTP
        Jobs: a. Assigns IP addresses to devices, b. Sends email, c. Finds the IP address of a domain name
      options: ["1-c, 2-a, 3-b", "1-a, 2-c, 3-b", "1-b, 2-c, 3-a", "1-c, 2-b, 3-a"]
      solution: DNS looks up names, and DHCP gives a device its address when it joins a network. SMTP sends mail, which IMAP later fetches.
    hi:
      stem: |-
        प्रोटोकॉल को उनके कार्य से सुमेलित कीजिए।
        प्रोटोकॉल: 1. DNS, 2. DHCP, 3. SMTP
        कार्य: a. उपकरणों को IP पता देना, b. ईमेल भेजना, c. डोमेन नाम का IP पता खोजना
      options: ["1-c, 2-a, 3-b", "1-a, 2-c, 3-b", "1-b, 2-c, 3-a", "1-c, 2-b, 3-a"]
      solution: DNS नाम से पता खोजता है और DHCP नेटवर्क से जुड़ने वाले उपकरण को पता देता है। SMTP मेल भेजता है, जिसे बाद में IMAP से प्राप्त किया जाता है।
  - id: computers-077
    topicId: internet-and-security
    level: advanced
    en:
      stem: How many more links does a full mesh of 6 computers need than a star that joins the same computers to one switch?
      options: ["9", "15", "24", "10"]
      solution: A full mesh links every pair, so it needs 6 × 5 ÷ 2 = 15 links. The star needs 6, which is 9 fewer.
    hi:
      stem: 6 कंप्यूटरों के पूर्ण मेश में, उन्हीं कंप्यूटरों को एक स्विच से जोड़ने वाले स्टार की तुलना में कितने अधिक लिंक लगेंगे?
      options: ["9", "15", "24", "10"]
      solution: पूर्ण मेश में हर जोड़ा जुड़ता है, इसलिए 6 × 5 ÷ 2 = 15 लिंक लगते हैं। स्टार में 6 लिंक लगते हैं, जो 9 कम हैं।
  - id: computers-078
    topicId: internet-and-security
    level: advanced
    en:
      stem: Asha uses public-key encryption to send a message that only Ravi can read. With which key should she encrypt it?
      options: [Ravi's public key, Ravi's private key, Asha's public key, Asha's private key]
      solution: What is encrypted with Ravi's public key opens only with his private key. Asha would use her own private key to sign the message.
    hi:
      stem: आशा पब्लिक-की एन्क्रिप्शन से ऐसा संदेश भेजना चाहती है जिसे केवल रवि पढ़ सके। उसे किस कुंजी से एन्क्रिप्ट करना चाहिए?
      options: [रवि की सार्वजनिक कुंजी, रवि की निजी कुंजी, आशा की सार्वजनिक कुंजी, आशा की निजी कुंजी]
      solution: रवि की सार्वजनिक कुंजी से एन्क्रिप्ट किया संदेश केवल उसकी निजी कुंजी से खुलता है। आशा की निजी कुंजी हस्ताक्षर करने के काम आती है।
  - id: computers-079
    topicId: internet-and-security
    level: advanced
    en:
      stem: Ignoring overheads, how long does a file of 100 megabytes take to download at 20 megabits per second?
      options: [40 seconds, 5 seconds, 16 seconds, 50 seconds]
      solution: The file holds 100 × 8 = 800 megabits. At 20 megabits a second it takes 40 seconds.
    hi:
      stem: अतिरिक्त डेटा को छोड़ दें, तो 100 मेगाबाइट की फ़ाइल 20 मेगाबिट प्रति सेकंड की गति पर कितने समय में डाउनलोड होगी?
      options: [40 सेकंड, 5 सेकंड, 16 सेकंड, 50 सेकंड]
      solution: फ़ाइल में 100 × 8 = 800 मेगाबिट हैं। 20 मेगाबिट प्रति सेकंड पर इसमें 40 सेकंड लगेंगे।
  - id: computers-080
    topicId: internet-and-security
    level: advanced
    en:
      stem: |-
        Which of these count as two-factor authentication?
        1. A password and a second password
        2. A debit card and its PIN
        3. A password and a fingerprint
      options: [2 and 3 only, 3 only, 1 and 3 only, "1, 2 and 3"]
      solution: The factors must be of different kinds, from what you know, what you have and what you are. Two passwords are both things that you know.
    hi:
      stem: |-
        इनमें से कौन-से टू-फ़ैक्टर प्रमाणीकरण माने जाते हैं?
        1. एक पासवर्ड और दूसरा पासवर्ड
        2. डेबिट कार्ड और उसका पिन
        3. पासवर्ड और फ़िंगरप्रिंट
      options: [केवल 2 और 3, केवल 3, केवल 1 और 3, "1, 2 और 3"]
      solution: दोनों कारक अलग प्रकार के होने चाहिए, जैसे याद रखी बात, पास रखी वस्तु या शारीरिक पहचान। दो पासवर्ड एक ही प्रकार के कारक हैं।
  - id: computers-081
    topicId: office-applications
    level: easy
    reserved: true
    en:
      stem: Which shortcut selects the whole document in MS Word?
      options: [Ctrl + A, Ctrl + W, Ctrl + D, Ctrl + B]
      solution: Ctrl + A stands for ‘select all’. Ctrl + B makes text bold, and Ctrl + W closes the document.
    hi:
      stem: एमएस वर्ड में पूरा दस्तावेज़ किस शॉर्टकट से चुना जाता है?
      options: [Ctrl + A, Ctrl + W, Ctrl + D, Ctrl + B]
      solution: Ctrl + A का अर्थ ‘सेलेक्ट ऑल’ है। Ctrl + B पाठ को बोल्ड करता है और Ctrl + W दस्तावेज़ बंद करता है।
  - id: computers-082
    topicId: hardware-and-memory
    level: medium
    reserved: true
    en:
      stem: What is the smallest element of a picture on a screen called?
      options: [Pixel, Icon, Sector, Frame]
      solution: The word is short for picture element. A screen's resolution is its number of pixels across and down.
    hi:
      stem: स्क्रीन पर चित्र की सबसे छोटी इकाई क्या कहलाती है?
      options: [पिक्सेल, आइकन, सेक्टर, फ़्रेम]
      solution: यह शब्द पिक्चर एलिमेंट का संक्षिप्त रूप है। स्क्रीन का रिज़ॉल्यूशन उसकी चौड़ाई और ऊँचाई में पिक्सेलों की संख्या है।
  - id: computers-083
    topicId: internet-and-security
    level: medium
    reserved: true
    en:
      stem: Which malware locks a user's files and demands payment to release them?
      options: [Ransomware, Adware, Spyware, Browser hijacker]
      solution: Ransomware encrypts the files. Regular backups kept offline are the best way to recover them.
    hi:
      stem: कौन-सा मैलवेयर फ़ाइलें लॉक कर उन्हें खोलने के बदले पैसे माँगता है?
      options: [रैनसमवेयर, ऐडवेयर, स्पाइवेयर, ब्राउज़र हाइजैकर]
      solution: रैनसमवेयर फ़ाइलों को एन्क्रिप्ट कर देता है। ऑफ़लाइन रखा नियमित बैकअप उन्हें वापस पाने का सबसे अच्छा उपाय है।
  - id: computers-084
    topicId: software-and-data
    level: medium
    reserved: true
    en:
      stem: What is the core part of an operating system that manages memory and processes called?
      options: [Kernel, Shell, Taskbar, File explorer]
      solution: The kernel stays in memory and controls the hardware. The shell is the outer layer that takes the user's commands.
    hi:
      stem: ऑपरेटिंग सिस्टम का वह मूल भाग क्या कहलाता है जो मेमोरी और प्रोसेस सँभालता है?
      options: [कर्नेल, शेल, टास्कबार, फ़ाइल एक्सप्लोरर]
      solution: कर्नेल मेमोरी में रहकर हार्डवेयर को नियंत्रित करता है। शेल बाहरी परत है, जो उपयोगकर्ता के आदेश लेती है।
  - id: computers-085
    topicId: internet-and-security
    level: hard
    reserved: true
    en:
      stem: Which 48-bit address identifies a network card on a local network?
      options: [MAC address, IP address, Port number, Subnet mask]
      solution: The maker assigns a MAC address, written as six pairs of hexadecimal digits. An IP address can change from one network to another.
    hi:
      stem: 48 बिट का कौन-सा पता स्थानीय नेटवर्क में नेटवर्क कार्ड की पहचान करता है?
      options: [MAC एड्रेस, IP एड्रेस, पोर्ट नंबर, सबनेट मास्क]
      solution: MAC एड्रेस निर्माता देता है और यह हेक्साडेसिमल अंकों के छह जोड़ों में लिखा जाता है। IP एड्रेस नेटवर्क के साथ बदल सकता है।
