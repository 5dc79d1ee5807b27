- id: d-4300
  level: A2
  topic: School
  title: This class is too easy
  voices: { Sehun: male, Ms. Doyle: female }
  sentences:
    - id: s-4300-00
      speaker: Sehun
      english: Could I talk to you about my level?
      korean: 제 레벨에 대해 말씀 좀 드려도 될까요?
    - id: s-4300-01
      speaker: Sehun
      english: This class is a little too easy for me.
      korean: 이 수업이 저한테는 좀 쉬운 것 같아요.
    - id: s-4300-02
      speaker: Ms. Doyle
      english: Yes, you always finish before the others.
      korean: 네, 늘 다른 분들보다 먼저 끝내시죠.
    - id: s-4300-03
      speaker: Sehun
      english: Can I move up to the next class?
      korean: 다음 반으로 올라갈 수 있을까요?
      notes:
        - phrase: move up
          meaning: (윗반으로) 올라가다
          explanation: 반이나 등급이 올라갈 때 써요. level up은 주로 게임에서 쓰는 말이에요.
    - id: s-4300-04
      speaker: Ms. Doyle
      english: Your grammar is ready, but they talk a lot more.
      korean: 문법은 충분한데 그 반은 말을 훨씬 많이 해요.
    - id: s-4300-05
      speaker: Sehun
      english: That's scary, but it's what I need.
      korean: 겁나지만 저한테 필요한 게 그거예요.
    - id: s-4300-06
      speaker: Ms. Doyle
      english: Try it tomorrow and see how it goes.
      korean: 내일 들어 보고 어떤지 보세요.
      notes:
        - phrase: see how it goes
          meaning: 어떻게 되는지 보다
          explanation: 일단 해 보고 나서 결정하자고 할 때 써요.
    - id: s-4300-07
      speaker: Sehun
      english: Okay, but please save my seat here.
      korean: 네, 그래도 여기 제 자리는 남겨 두세요.
      notes:
        - phrase: save my seat
          meaning: 내 자리를 맡아 두다
          explanation: 여기서 save는 남이 쓰지 못하게 남겨 둔다는 뜻이에요.

- id: d-4301
  level: A2
  topic: School
  title: Class is canceled
  voices: { Brooke: female, Ahmed: male }
  sentences:
    - id: s-4301-00
      speaker: Brooke
      english: Didn't you see the email? Class is canceled.
      korean: 메일 못 봤어? 오늘 휴강이야.
      notes:
        - phrase: Class is canceled
          meaning: 휴강이다
          explanation: "'휴강'은 수업이 취소됐다고 풀어서 말해요."
    - id: s-4301-01
      speaker: Ahmed
      english: No! I ran all the way from the station!
      korean: 말도 안 돼! 역에서부터 내내 뛰어왔는데!

- id: d-4302
  level: A2
  topic: School
  title: Enrolling my son in school
  voices: { Secretary: male, Mrs. Jang: female }
  sentences:
    - id: s-4302-00
      speaker: Mrs. Jang
      english: Hello, I'd like to enroll my son.
      korean: 안녕하세요, 아들을 입학시키고 싶은데요.
      notes:
        - phrase: enroll
          meaning: (학교에) 등록시키다
          explanation: 학교나 과정에 정식으로 이름을 올리는 거예요. 학교 이름 앞에는 in을 써요.
    - id: s-4302-01
      speaker: Mrs. Jang
      english: We moved here from Korea last week.
      korean: 지난주에 한국에서 이사 왔어요.
    - id: s-4302-02
      speaker: Secretary
      english: Welcome! When was he born?
      korean: 환영합니다! 아이가 언제 태어났나요?
    - id: s-4302-03
      speaker: Mrs. Jang
      english: In March. He just turned eight.
      korean: 3월이요. 얼마 전에 만 여덟 살이 됐어요.
      notes:
        - phrase: turned eight
          meaning: 여덟 살이 됐다
          explanation: 생일이 지나 나이가 바뀔 때는 become보다 turn을 써요.
    - id: s-4302-04
      speaker: Secretary
      english: Then he'll be in second grade.
      korean: 그럼 2학년이 되겠네요.
    - id: s-4302-05
      speaker: Secretary
      english: Did you bring something with your address on it?
      korean: 주소가 적힌 서류를 가져오셨나요?
    - id: s-4302-06
      speaker: Mrs. Jang
      english: Will this gas bill do?
      korean: 이 가스 요금 고지서면 될까요?
      notes:
        - phrase: do
          meaning: 충분하다, 되다
          explanation: will과 함께 쓰면 그것으로 용도에 맞는다는 뜻이에요.
    - id: s-4302-07
      speaker: Secretary
      english: That's fine. We also need his health records.
      korean: 됩니다. 아이 건강 기록도 필요해요.
    - id: s-4302-08
      speaker: Mrs. Jang
      english: I have them here, in English.
      korean: 영문으로 된 걸 여기 가져왔어요.
    - id: s-4302-09
      speaker: Mrs. Jang
      english: I'm worried because he doesn't speak much English.
      korean: 아이가 영어를 잘 못해서 걱정이에요.
    - id: s-4302-10
      speaker: Secretary
      english: A special teacher will help him every morning.
      korean: 전담 선생님이 매일 아침 도와주실 거예요.
    - id: s-4302-11
      speaker: Secretary
      english: Kids his age pick it up quickly.
      korean: 그 나이 아이들은 금방 배워요.
      notes:
        - phrase: pick it up
          meaning: 자연스럽게 익히다
          explanation: 책으로 공부하기보다 생활 속에서 배우는 것을 말해요.
    - id: s-4302-12
      speaker: Mrs. Jang
      english: I hope so. Does he need a uniform?
      korean: 그러면 좋겠네요. 교복이 필요한가요?
    - id: s-4302-13
      speaker: Secretary
      english: No, just comfortable clothes and sneakers.
      korean: 아니요, 편한 옷과 운동화면 돼요.
    - id: s-4302-14
      speaker: Mrs. Jang
      english: And what about indoor shoes?
      korean: 실내화는요?
    - id: s-4302-15
      speaker: Secretary
      english: The kids keep their shoes on here.
      korean: 여기서는 아이들이 신발을 신은 채로 지내요.
      notes:
        - phrase: keep their shoes on
          meaning: 신발을 신은 채로 있다
          explanation: keep과 on 사이에 옷이나 신발을 넣으면 벗지 않는다는 뜻이에요.
    - id: s-4302-16
      speaker: Mrs. Jang
      english: He'll love that. When can he start?
      korean: 아이가 좋아하겠네요. 언제부터 다닐 수 있나요?
    - id: s-4302-17
      speaker: Secretary
      english: On Monday. Drop him off by eight fifteen.
      korean: 월요일부터요. 8시 15분까지 데려다주세요.

- id: d-4303
  level: A2
  topic: School
  title: Notes from yesterday's class
  voices: { Devin: male, Harper: female }
  sentences:
    - id: s-4303-00
      speaker: Devin
      english: I missed class yesterday. Could I see your notes?
      korean: 나 어제 수업 빠졌어. 필기 좀 봐도 돼?
      notes:
        - phrase: missed class
          meaning: 수업에 빠졌다
          explanation: 사정이 있어 못 간 것은 miss, 일부러 빼먹은 것은 skip이에요.
    - id: s-4303-01
      speaker: Harper
      english: Sure. Were you sick?
      korean: 그래. 아팠어?
    - id: s-4303-02
      speaker: Devin
      english: No, my car wouldn't start.
      korean: 아니, 차 시동이 안 걸렸어.
    - id: s-4303-03
      speaker: Harper
      english: Here, but my handwriting is pretty bad.
      korean: 여기. 그런데 내 글씨가 좀 엉망이야.
      notes:
        - phrase: handwriting
          meaning: 글씨체
          explanation: 손으로 쓴 글씨 모양을 말해요. writing만 쓰면 글솜씨로 들릴 수 있어요.
    - id: s-4303-04
      speaker: Devin
      english: Why does this sentence turn into a long line?
      korean: 이 문장은 왜 쓰다가 긴 줄이 돼?
    - id: s-4303-05
      speaker: Harper
      english: That's where I fell asleep.
      korean: 거기서 내가 잠들었거든.
      notes:
        - phrase: fell asleep
          meaning: 잠이 들었다
          explanation: 자는 상태가 아니라 잠드는 순간을 말할 때 써요.
    - id: s-4303-06
      speaker: Devin
      english: It says, "The test will be on."
      korean: '"시험 범위는"까지만 적혀 있는데.'
    - id: s-4303-07
      speaker: Harper
      english: Maybe we should both ask someone else.
      korean: 우리 둘 다 다른 애한테 물어봐야겠다.

- id: d-4304
  level: A2
  topic: School
  title: Homework on the kitchen table
  voices: { Mr. Patel: male, Josie: female }
  sentences:
    - id: s-4304-00
      speaker: Mr. Patel
      english: Josie, you didn't turn in your homework.
      korean: 조시, 숙제를 안 냈구나.
      notes:
        - phrase: turn in
          meaning: 제출하다
          explanation: 교실에서는 submit보다 turn in이나 hand in을 많이 써요.
    - id: s-4304-01
      speaker: Josie
      english: I did it, but I left it at home.
      korean: 했는데 집에 두고 왔어요.
    - id: s-4304-02
      speaker: Mr. Patel
      english: Can your mom send me a photo of it?
      korean: 어머니께 사진을 찍어 보내 달라고 할까?
    - id: s-4304-03
      speaker: Josie
      english: Well, I did most of it.
      korean: 그게, 거의 다 하긴 했어요.

- id: d-4305
  level: A2
  topic: School
  title: An expensive textbook
  voices: { Freshman: female, Wade: male }
  sentences:
    - id: s-4305-00
      speaker: Freshman
      english: Are you the one selling the biology book?
      korean: 생물학 교재 파시는 분 맞죠?
    - id: s-4305-01
      speaker: Wade
      english: That's me. It's ninety dollars at the bookstore.
      korean: 맞아요. 서점에서는 90달러예요.
    - id: s-4305-02
      speaker: Wade
      english: You can have it for forty.
      korean: 40달러에 드릴게요.
      notes:
        - phrase: for forty
          meaning: 40달러에
          explanation: 사고파는 값 앞에는 for를 써요. dollars는 자주 생략해요.
    - id: s-4305-03
      speaker: Freshman
      english: Did you write in it?
      korean: 안에 필기하셨어요?
    - id: s-4305-04
      speaker: Wade
      english: Only in the first chapter.
      korean: 첫 단원에만요.
    - id: s-4305-05
      speaker: Freshman
      english: Wow, the rest looks brand new.
      korean: 와, 나머지는 완전히 새것 같네요.
      notes:
        - phrase: brand new
          meaning: 완전히 새것인
          explanation: 상표와는 상관없고 new를 강조하는 말이에요.
    - id: s-4305-06
      speaker: Wade
      english: I changed classes after the first week.
      korean: 첫 주 지나고 수업을 바꿨거든요.
    - id: s-4305-07
      speaker: Freshman
      english: Then I'll take it. Is cash okay?
      korean: 그럼 살게요. 현금 괜찮으세요?

- id: d-4306
  level: A2
  topic: School
  title: Up all night before the exam
  voices: { Kayla: female, Minjun: male }
  sentences:
    - id: s-4306-00
      speaker: Kayla
      english: Your eyes are so red. Are you okay?
      korean: 너 눈이 엄청 빨개. 괜찮아?
    - id: s-4306-01
      speaker: Minjun
      english: I stayed up all night studying.
      korean: 공부하느라 밤새웠어.
      notes:
        - phrase: stayed up all night
          meaning: 밤을 새웠다
          explanation: 여기서 up은 깨어 있다는 뜻이에요. 뒤에 -ing형으로 한 일을 붙여요.
    - id: s-4306-02
      speaker: Kayla
      english: So you know everything about the French kings?
      korean: 그럼 프랑스 왕들은 다 알겠네?
    - id: s-4306-03
      speaker: Minjun
      english: French kings? I studied chapter eight.
      korean: 프랑스 왕? 나 8단원 공부했는데.
    - id: s-4306-04
      speaker: Kayla
      english: The exam is on chapter six.
      korean: 시험 범위는 6단원이야.
      notes:
        - phrase: is on
          meaning: (시험 범위가) ~이다
          explanation: "'범위'라는 단어 없이 on 뒤에 단원이나 주제를 말해요."
    - id: s-4306-05
      speaker: Minjun
      english: Please tell me you're joking.
      korean: 제발 농담이라고 해 줘.
    - id: s-4306-06
      speaker: Kayla
      english: Calm down. We still have forty minutes.
      korean: 진정해. 아직 40분 남았어.
    - id: s-4306-07
      speaker: Kayla
      english: Sit here, and I'll tell you the main points.
      korean: 여기 앉아 봐. 요점만 말해 줄게.
      notes:
        - phrase: the main points
          meaning: 요점
          explanation: 세부 내용을 뺀 핵심들을 말해요. 발표나 글을 요약할 때도 써요.

- id: d-4307
  level: A2
  topic: School
  title: A form for the museum trip
  voices: { Lucas: male, Mom: female }
  sentences:
    - id: s-4307-00
      speaker: Lucas
      english: Mom, can you sign this permission slip?
      korean: 엄마, 이 동의서에 서명해 주실래요?
      notes:
        - phrase: permission slip
          meaning: 보호자 동의서
          explanation: 현장 학습 전에 학교가 집으로 보내는 종이예요. slip은 작은 쪽지를 뜻해요.
    - id: s-4307-01
      speaker: Mom
      english: Why is it wet? And why does it smell like bananas?
      korean: 이게 왜 젖었어? 바나나 냄새는 왜 나고?
    - id: s-4307-02
      speaker: Lucas
      english: It was at the bottom of my bag.
      korean: 가방 맨 밑에 있었어요.
    - id: s-4307-03
      speaker: Mom
      english: The science museum sounds fun. When is the trip?
      korean: 과학관이라니 재미있겠다. 언제 가는데?
    - id: s-4307-04
      speaker: Lucas
      english: Today. The bus leaves at nine.
      korean: 오늘이요. 버스가 9시에 출발해요.
    - id: s-4307-05
      speaker: Mom
      english: Lucas! When did you get this?
      korean: 루커스! 이거 언제 받았어?
    - id: s-4307-06
      speaker: Lucas
      english: A couple of weeks ago.
      korean: 2주쯤 전에요.
      notes:
        - phrase: A couple of
          meaning: 두어 개의
          explanation: 연인과는 상관없이 둘 정도의 수를 말해요. '어 커플러'처럼 들려요.
    - id: s-4307-07
      speaker: Lucas
      english: I also need ten dollars and a bag lunch.
      korean: 10달러랑 도시락도 필요해요.
    - id: s-4307-08
      speaker: Mom
      english: Get the bread. We'll talk about this tonight.
      korean: 빵 꺼내. 이 얘기는 오늘 저녁에 하자.

- id: d-4308
  level: A2
  topic: School
  title: Too loud in the library
  voices: { Librarian: female, Troy: male }
  sentences:
    - id: s-4308-00
      speaker: Librarian
      english: Could you keep it down, please? People are studying.
      korean: 조금만 조용히 해 주시겠어요? 다들 공부 중이에요.
      notes:
        - phrase: keep it down
          meaning: 소리를 낮추다
          explanation: Be quiet보다 덜 명령처럼 들려요. it은 소리를 가리켜요.
    - id: s-4308-01
      speaker: Troy
      english: Sorry, we're practicing for a group presentation.
      korean: 죄송해요, 조별 발표 연습 중이라서요.
    - id: s-4308-02
      speaker: Librarian
      english: There's an empty study room downstairs.
      korean: 아래층에 빈 스터디룸이 있어요.
    - id: s-4308-03
      speaker: Troy
      english: Oh, we didn't know. We'll move right now.
      korean: 아, 몰랐어요. 지금 바로 옮길게요.

- id: d-4309
  level: A2
  topic: School
  title: The photography class is full
  voices: { Anya: female, Clerk: male }
  sentences:
    - id: s-4309-00
      speaker: Anya
      english: I'd like to sign up for the photography class.
      korean: 사진 수업을 신청하고 싶은데요.
      notes:
        - phrase: sign up for
          meaning: ~을 신청하다
          explanation: 수업이나 행사에 이름을 올릴 때 써요. 심사를 거치는 지원은 apply for예요.
    - id: s-4309-01
      speaker: Clerk
      english: I'm sorry, it filled up this morning.
      korean: 죄송하지만 오늘 아침에 마감됐어요.
      notes:
        - phrase: filled up
          meaning: 정원이 찼다
          explanation: 수업이나 좌석을 주어로 해서 자리가 다 찼다고 말해요.
    - id: s-4309-02
      speaker: Anya
      english: Already? Is there another one?
      korean: 벌써요? 다른 반은 있나요?
    - id: s-4309-03
      speaker: Clerk
      english: There's one on Saturdays at six in the morning.
      korean: 토요일 아침 6시에 하는 수업이 하나 있어요.
    - id: s-4309-04
      speaker: Anya
      english: Why does it start so early?
      korean: 왜 그렇게 일찍 시작해요?
    - id: s-4309-05
      speaker: Clerk
      english: The teacher says the light is best then.
      korean: 선생님이 그때 빛이 제일 좋대요.
    - id: s-4309-06
      speaker: Clerk
      english: Or I can put you on the waiting list.
      korean: 아니면 대기자 명단에 올려 드릴 수도 있어요.
      notes:
        - phrase: waiting list
          meaning: 대기자 명단
          explanation: 명단에 오르는 것은 in이 아니라 on으로 말해요.
    - id: s-4309-07
      speaker: Anya
      english: How many people are ahead of me?
      korean: 제 앞에 몇 명 있어요?
    - id: s-4309-08
      speaker: Clerk
      english: Let's see. Twenty-three.
      korean: 어디 보자. 스물세 명이요.
    - id: s-4309-09
      speaker: Anya
      english: I guess I'm getting up early, then.
      korean: 그럼 일찍 일어나는 수밖에 없겠네요.

- id: d-4310
  level: A2
  topic: School
  title: How did the exam go?
  voices: { Dad: male, Erin: female }
  sentences:
    - id: s-4310-00
      speaker: Dad
      english: So, how did your science exam go?
      korean: 그래, 과학 시험은 어땠니?
    - id: s-4310-01
      speaker: Erin
      english: It was easier than I thought.
      korean: 생각보다 쉬웠어요.
      notes:
        - phrase: than I thought
          meaning: 생각보다
          explanation: 미리 했던 생각이라서 think가 아니라 과거형 thought를 써요.
    - id: s-4310-02
      speaker: Erin
      english: I finished twenty minutes before everyone else.
      korean: 다른 애들보다 20분이나 먼저 끝냈어요.
    - id: s-4310-03
      speaker: Dad
      english: Did you check the back of the page?
      korean: 뒷면도 확인했니?
    - id: s-4310-04
      speaker: Erin
      english: There was a back?
      korean: 뒷면이 있었어요?

- id: d-4311
  level: A2
  topic: School
  title: Locked out of the dorm room
  voices: { Theo: male, Assistant: female }
  sentences:
    - id: s-4311-00
      speaker: Theo
      english: Sorry to wake you, but I'm locked out.
      korean: 깨워서 죄송한데 문이 잠겨서 못 들어가요.
      notes:
        - phrase: locked out
          meaning: 문이 잠겨 못 들어가는
          explanation: 열쇠를 안에 두고 나왔을 때 사람을 주어로 해서 말해요.
    - id: s-4311-01
      speaker: Assistant
      english: Is that why you're wearing a towel?
      korean: 그래서 수건만 두르고 있는 거예요?
    - id: s-4311-02
      speaker: Theo
      english: I went to take a shower without my key.
      korean: 열쇠 없이 샤워하러 갔거든요.
    - id: s-4311-03
      speaker: Assistant
      english: Isn't your roommate there?
      korean: 룸메이트는 방에 없어요?
    - id: s-4311-04
      speaker: Theo
      english: He went home for the weekend.
      korean: 주말이라 집에 갔어요.
    - id: s-4311-05
      speaker: Assistant
      english: It happens all the time in this dorm.
      korean: 이 기숙사에서는 늘 있는 일이에요.
      notes:
        - phrase: dorm
          meaning: 기숙사
          explanation: dormitory를 줄인 말로, 대화에서는 거의 이렇게 불러요.
    - id: s-4311-06
      speaker: Assistant
      english: The first time is free, but next time it's ten dollars.
      korean: 처음은 무료지만 다음부터는 10달러예요.
    - id: s-4311-07
      speaker: Theo
      english: Believe me, there won't be a next time.
      korean: 정말이지 다음은 없을 거예요.
      notes:
        - phrase: Believe me
          meaning: 정말이에요
          explanation: 믿어 달라는 애원이라기보다 뒤의 말을 강조하는 표현이에요.

- id: d-4312
  level: A2
  topic: School
  title: A volcano for the science fair
  voices: { Nico: male, Mom: female, Grandpa: male-2 }
  sentences:
    - id: s-4312-00
      speaker: Nico
      english: I need an idea for the science fair.
      korean: 과학 전시회에 낼 아이디어가 필요해요.
      notes:
        - phrase: science fair
          meaning: 과학 전시회
          explanation: 학생들이 직접 한 실험을 발표하는 미국 학교의 행사예요.
    - id: s-4312-01
      speaker: Grandpa
      english: Make a volcano! Your mother made one.
      korean: 화산을 만들렴! 네 엄마도 만들었단다.
    - id: s-4312-02
      speaker: Mom
      english: You made it, Dad. I just watched.
      korean: 아빠가 만드셨죠. 전 구경만 했고요.
    - id: s-4312-03
      speaker: Grandpa
      english: And we won first prize.
      korean: 그래서 우리가 1등을 했지.
      notes:
        - phrase: won first prize
          meaning: 1등 상을 탔다
          explanation: 상을 타는 것은 win으로 말해요. won은 숫자 one과 발음이 같아요.
    - id: s-4312-04
      speaker: Nico
      english: My teacher says I have to do it by myself.
      korean: 선생님이 저 혼자 해야 한대요.
      notes:
        - phrase: by myself
          meaning: 혼자 힘으로
          explanation: 남의 도움 없이 한다는 뜻이에요. 주어가 you이면 by yourself가 돼요.
    - id: s-4312-05
      speaker: Nico
      english: And it has to start with a question.
      korean: 그리고 질문에서 시작해야 해요.
    - id: s-4312-06
      speaker: Mom
      english: Well, what do you want to know?
      korean: 그럼, 뭐가 알고 싶은데?
    - id: s-4312-07
      speaker: Nico
      english: Why does my toast always land butter side down?
      korean: 왜 토스트는 항상 버터 바른 쪽으로 떨어져요?
    - id: s-4312-08
      speaker: Mom
      english: That's not bad. How can you test it?
      korean: 괜찮은데. 어떻게 실험할 수 있을까?
      notes:
        - phrase: not bad
          meaning: 꽤 괜찮은
          explanation: 그저 그렇다기보다 기대보다 좋다는 칭찬일 때가 많아요.
    - id: s-4312-09
      speaker: Nico
      english: I'll push it off the table twenty times.
      korean: 식탁에서 스무 번 밀어 떨어뜨릴 거예요.
    - id: s-4312-10
      speaker: Nico
      english: Then I'll try it from a higher place.
      korean: 그다음엔 더 높은 데서 해 보고요.
    - id: s-4312-11
      speaker: Grandpa
      english: I can build a machine for that!
      korean: 그걸 해 주는 기계를 내가 만들어 주마!
    - id: s-4312-12
      speaker: Mom
      english: Dad, it's his project.
      korean: 아빠, 얘 과제예요.
    - id: s-4312-13
      speaker: Grandpa
      english: Can I at least make the toast?
      korean: 토스트라도 내가 구우면 안 되겠니?
      notes:
        - phrase: at least
          meaning: 적어도, ~라도
          explanation: 원하는 게 안 될 때 작은 것이라도 청하며 써요.
    - id: s-4312-14
      speaker: Nico
      english: Okay, and I'll write down the results.
      korean: 좋아요, 결과는 제가 적을게요.
    - id: s-4312-15
      speaker: Mom
      english: Put some newspaper on the floor first.
      korean: 먼저 바닥에 신문지부터 깔아.
    - id: s-4312-16
      speaker: Nico
      english: I will. Can we start after dinner?
      korean: 그럴게요. 저녁 먹고 시작해도 돼요?

- id: d-4313
  level: A2
  topic: School
  title: The teacher speaks too fast
  voices: { Eunseo: female, Mr. Lowe: male }
  sentences:
    - id: s-4313-00
      speaker: Eunseo
      english: Could you speak a little more slowly, please?
      korean: 조금만 더 천천히 말씀해 주시겠어요?
    - id: s-4313-01
      speaker: Mr. Lowe
      english: Of course. Where did I lose you?
      korean: 그럼요. 어디서부터 놓쳤어요?
      notes:
        - phrase: lose you
          meaning: 못 따라오게 하다
          explanation: 설명하던 사람이 상대가 어디서부터 이해하지 못했는지 물을 때 써요.
    - id: s-4313-02
      speaker: Eunseo
      english: I didn't understand the second example.
      korean: 두 번째 예문을 이해 못 했어요.
    - id: s-4313-03
      speaker: Mr. Lowe
      english: Okay, let's look at that one again.
      korean: 좋아요, 그걸 다시 봅시다.

- id: d-4314
  level: A2
  topic: School
  title: A report card with one bad grade
  voices: { Mom: female, Adrian: male }
  sentences:
    - id: s-4314-00
      speaker: Mom
      english: Your report card came today.
      korean: 오늘 성적표가 왔더라.
      notes:
        - phrase: report card
          meaning: 성적표
          explanation: 초중고에서 학기마다 집으로 보내는 성적표예요.
    - id: s-4314-01
      speaker: Adrian
      english: Did you see the A in music?
      spoken: Did you see the ay in music?
      korean: 음악 A 받은 거 보셨어요?
    - id: s-4314-02
      speaker: Mom
      english: I did. I also saw the D in math.
      korean: 봤지. 수학 D도 봤고.
    - id: s-4314-03
      speaker: Adrian
      english: Are you mad at me?
      korean: 저한테 화나셨어요?
      notes:
        - phrase: mad at
          meaning: ~에게 화난
          explanation: 미국 구어에서 mad는 '미친'보다 '화난'이라는 뜻으로 훨씬 자주 써요.
    - id: s-4314-04
      speaker: Mom
      english: No, but I want to know what happened.
      korean: 아니, 그래도 어떻게 된 건지는 알고 싶어.
    - id: s-4314-05
      speaker: Adrian
      english: I fell behind when I had the flu.
      korean: 독감 걸렸을 때 진도를 놓쳤어요.
      notes:
        - phrase: fell behind
          meaning: 뒤처졌다
          explanation: 진도나 일정을 못 따라갈 때 써요. 다시 따라잡는 것은 catch up이에요.
    - id: s-4314-06
      speaker: Adrian
      english: After that, I was afraid to ask questions.
      korean: 그 뒤로는 질문하기가 겁났고요.
    - id: s-4314-07
      speaker: Mom
      english: Let's write to your teacher together.
      korean: 같이 선생님께 메일을 써 보자.
    - id: s-4314-08
      speaker: Mom
      english: Then you can play me that song from music class.
      korean: 그러고 나서 음악 시간에 배운 그 곡 들려줘.

- id: d-4315
  level: A2
  topic: School
  title: Old Baker or New Baker?
  voices: { Jorge: male, Student: female }
  sentences:
    - id: s-4315-00
      speaker: Jorge
      english: Excuse me, do you know where Baker Hall is?
      korean: 실례지만 베이커관이 어디인지 아세요?
      notes:
        - phrase: Baker Hall
          meaning: 베이커관
          explanation: 미국 대학 건물은 사람 이름 뒤에 Hall을 붙여 부르는 경우가 많아요.
    - id: s-4315-01
      speaker: Student
      english: Old Baker or New Baker?
      korean: 구관이요, 신관이요?
    - id: s-4315-02
      speaker: Jorge
      english: There are two? I have a chemistry class.
      korean: 두 개예요? 화학 수업인데요.
    - id: s-4315-03
      speaker: Student
      english: That's New Baker, on the other side of campus.
      korean: 그럼 신관이에요. 캠퍼스 반대편이요.
    - id: s-4315-04
      speaker: Jorge
      english: Can I make it in five minutes?
      korean: 5분 안에 갈 수 있을까요?
      notes:
        - phrase: make it
          meaning: 제시간에 도착하다
          explanation: 만든다는 뜻이 아니라 늦지 않게 닿는다는 뜻이에요.
    - id: s-4315-05
      speaker: Student
      english: Only if you cut through the library.
      korean: 도서관을 가로질러 가야만 돼요.
      notes:
        - phrase: cut through
          meaning: 가로질러 가다
          explanation: 건물이나 공원 안을 통과해 지름길로 갈 때 써요.
    - id: s-4315-06
      speaker: Student
      english: Follow me. I'm late for the same class.
      korean: 따라오세요. 저도 그 수업에 늦었거든요.

- id: d-4316
  level: A2
  topic: School
  title: No money on the lunch card
  voices: { Cashier: female, Milo: male }
  sentences:
    - id: s-4316-00
      speaker: Cashier
      english: There's no money left on your lunch card, honey.
      korean: 얘야, 급식 카드에 남은 돈이 없구나.
      notes:
        - phrase: left
          meaning: 남아 있는
          explanation: 명사 뒤에 붙여 남은 양을 말해요. no time left는 시간이 없다는 뜻이에요.
    - id: s-4316-01
      speaker: Milo
      english: Oh. Should I put the food back?
      korean: 아. 음식을 도로 갖다 놓을까요?
    - id: s-4316-02
      speaker: Cashier
      english: No, you can't learn on an empty stomach.
      korean: 아니야, 빈속으로는 공부 못 하지.
    - id: s-4316-03
      speaker: Cashier
      english: Just give this note to your parents tonight.
      korean: 오늘 저녁에 이 쪽지만 부모님께 드리렴.

- id: d-4317
  level: A2
  topic: School
  title: A small part in the school play
  voices: { Uncle Ray: male, Phoebe: female }
  sentences:
    - id: s-4317-00
      speaker: Uncle Ray
      english: I heard you tried out for the school play.
      korean: 학교 연극 오디션 봤다면서.
      notes:
        - phrase: tried out for
          meaning: ~의 선발 시험을 봤다
          explanation: 연극 배역이나 운동부에 뽑히려고 테스트를 받을 때 써요.
    - id: s-4317-01
      speaker: Phoebe
      english: Yes, I wanted to be the queen.
      korean: 네, 여왕 역을 하고 싶었어요.
    - id: s-4317-02
      speaker: Uncle Ray
      english: And which part did you get?
      korean: 그래서 무슨 역을 맡았어?
      notes:
        - phrase: part
          meaning: 배역
          explanation: 연극이나 영화에서 part는 role과 같은 뜻이에요.
    - id: s-4317-03
      speaker: Phoebe
      english: I'm the second tree.
      korean: 나무 2요.
    - id: s-4317-04
      speaker: Uncle Ray
      english: Does the second tree say anything?
      korean: 나무 2는 대사가 있어?
    - id: s-4317-05
      speaker: Phoebe
      english: I have one line, "Look out, a wolf!"
      korean: 한 줄 있어요. "조심해, 늑대다!"
      notes:
        - phrase: line
          meaning: 대사
          explanation: 배우가 하는 말 한 마디를 line이라고 해요.
    - id: s-4317-06
      speaker: Uncle Ray
      english: So you save the queen's life!
      korean: 그럼 네가 여왕의 목숨을 구하는 거네!
    - id: s-4317-07
      speaker: Phoebe
      english: I guess I do. Will you come and watch?
      korean: 그런 셈이네요. 보러 오실 거예요?
    - id: s-4317-08
      speaker: Uncle Ray
      english: I'll be there with flowers.
      korean: 꽃 들고 갈게.

- id: d-4318
  level: A2
  topic: School
  title: Checking in at the test center
  voices: { Proctor: male, Soyeon: female }
  sentences:
    - id: s-4318-00
      speaker: Proctor
      english: Good morning. Are you here for the nursing exam?
      korean: 안녕하세요. 간호사 시험 보러 오셨나요?
      notes:
        - phrase: here for
          meaning: ~ 때문에 온
          explanation: 온 목적이 명사이면 for, 동사이면 to를 뒤에 붙여요.
    - id: s-4318-01
      speaker: Soyeon
      english: Yes. Here's my passport.
      korean: 네. 여기 제 여권이요.
    - id: s-4318-02
      speaker: Proctor
      english: Please leave your phone and watch in this box.
      korean: 휴대폰과 시계는 이 상자에 넣어 주세요.
    - id: s-4318-03
      speaker: Soyeon
      english: Am I allowed to take my water in?
      korean: 물은 가지고 들어가도 되나요?
      notes:
        - phrase: Am I allowed to
          meaning: ~해도 되나요
          explanation: 상대 개인의 허락보다 규정상 가능한지를 물을 때 써요.
    - id: s-4318-04
      speaker: Proctor
      english: Yes, if the bottle is clear.
      korean: 네, 병이 투명하면요.
    - id: s-4318-05
      speaker: Soyeon
      english: How will I know the time?
      korean: 시간은 어떻게 알 수 있어요?
    - id: s-4318-06
      speaker: Proctor
      english: There's a big clock at the front.
      korean: 앞에 큰 시계가 있어요.
    - id: s-4318-07
      speaker: Proctor
      english: Raise your hand if you need anything.
      korean: 필요한 게 있으면 손을 드세요.
      notes:
        - phrase: Raise your hand
          meaning: 손을 드세요
          explanation: 한 손만 드는 것이라 단수 hand를 써요.
    - id: s-4318-08
      speaker: Soyeon
      english: Okay, I think I'm ready.
      korean: 네, 준비된 것 같아요.

- id: d-4319
  level: A2
  topic: School
  title: How long should the essay be?
  voices: { Grady: male, Professor: female }
  sentences:
    - id: s-4319-00
      speaker: Grady
      english: How long does the essay have to be?
      korean: 에세이 분량은 얼마나 돼야 하나요?
    - id: s-4319-01
      speaker: Professor
      english: Three pages, double-spaced.
      korean: 줄 간격 두 배로 세 쪽이요.
      notes:
        - phrase: double-spaced
          meaning: 줄 간격을 두 배로 한
          explanation: 미국 학교 과제의 기본 형식이에요. 줄 사이에 첨삭할 공간을 두는 거예요.
    - id: s-4319-02
      speaker: Grady
      english: Does that include the title page?
      korean: 표지도 포함해서요?
    - id: s-4319-03
      speaker: Professor
      english: Nice try, but no.
      korean: 시도는 좋았지만 아니에요.
      notes:
        - phrase: Nice try
          meaning: 시도는 좋았어요
          explanation: 상대의 잔꾀가 통하지 않았다고 웃으며 말할 때도 써요.

- id: d-4320
  level: A2
  topic: School
  title: Finding a language partner
  voices: { Wyatt: male, Jiwon: female }
  sentences:
    - id: s-4320-00
      speaker: Wyatt
      english: Are you Jiwon? I saw your note about a language exchange.
      korean: 지원 씨세요? 언어 교환 구한다는 글을 봤어요.
    - id: s-4320-01
      speaker: Jiwon
      english: Yes! Why are you learning Korean?
      korean: 네! 한국어는 왜 배우세요?
    - id: s-4320-02
      speaker: Wyatt
      english: I'm going to study abroad next spring.
      korean: 내년 봄에 유학을 가거든요.
      notes:
        - phrase: study abroad
          meaning: 유학하다
          explanation: abroad는 부사라서 앞에 in이나 to를 붙이지 않아요.
    - id: s-4320-03
      speaker: Wyatt
      english: So far, I can only order chicken.
      korean: 아직은 치킨 주문밖에 못 해요.
      notes:
        - phrase: So far
          meaning: 지금까지는
          explanation: 앞으로는 달라질 수 있다는 느낌을 담아요.
    - id: s-4320-04
      speaker: Jiwon
      english: That's the most important thing.
      korean: 그게 제일 중요한 거예요.
    - id: s-4320-05
      speaker: Jiwon
      english: How about thirty minutes in each language?
      korean: 각 언어로 30분씩 하는 건 어때요?
    - id: s-4320-06
      speaker: Wyatt
      english: Great. Should I correct your mistakes?
      korean: 좋아요. 틀리면 고쳐 드릴까요?
    - id: s-4320-07
      speaker: Jiwon
      english: Yes, but let me finish my sentence first.
      korean: 네, 그런데 문장은 끝까지 말하게 해 주세요.
      notes:
        - phrase: let me finish
          meaning: 끝까지 말하게 해 주세요
          explanation: let me 뒤에는 to 없이 동사원형이 와요.
    - id: s-4320-08
      speaker: Wyatt
      english: Okay. Let's meet here every Tuesday at five.
      korean: 알겠어요. 매주 화요일 5시에 여기서 만나요.

- id: d-4321
  level: A2
  topic: School
  title: A visit to the school nurse
  voices: { Nurse: male, Tessa: female }
  sentences:
    - id: s-4321-00
      speaker: Tessa
      english: My stomach hurts. Can I go home?
      korean: 배가 아파요. 집에 가도 돼요?
    - id: s-4321-01
      speaker: Nurse
      english: Lie down here. When did it start?
      korean: 여기 누워 보렴. 언제부터 그랬니?
    - id: s-4321-02
      speaker: Tessa
      english: Right after recess.
      korean: 쉬는 시간 끝나자마자요.
      notes:
        - phrase: recess
          meaning: (놀이) 쉬는 시간
          explanation: 미국 초등학교에서 밖에 나가 노는 긴 쉬는 시간을 말해요.
    - id: s-4321-03
      speaker: Nurse
      english: You don't have a fever. What's your next class?
      korean: 열은 없구나. 다음 수업이 뭐니?
    - id: s-4321-04
      speaker: Tessa
      english: English. I have to give a speech.
      korean: 영어요. 발표를 해야 해요.
      notes:
        - phrase: give a speech
          meaning: 발표하다, 연설하다
          explanation: speech나 presentation에는 동사 give가 잘 어울려요.
    - id: s-4321-05
      speaker: Nurse
      english: I see. Stomachs sometimes hurt when we're nervous.
      korean: 그렇구나. 긴장하면 배가 아프기도 해.
    - id: s-4321-06
      speaker: Nurse
      english: Do you want to practice on me?
      korean: 선생님 앞에서 연습해 볼래?
    - id: s-4321-07
      speaker: Tessa
      english: Okay. It's about my turtle.
      korean: 네. 제 거북이 얘기예요.
    - id: s-4321-08
      speaker: Nurse
      english: If it still hurts after that, we'll call home.
      korean: 그러고도 아프면 집에 전화하자.
      notes:
        - phrase: call home
          meaning: 집에 전화하다
          explanation: home 앞에 to를 넣지 않아요. go home과 같은 방식이에요.

- id: d-4322
  level: A2
  topic: School
  title: A mistake in my test score
  voices: { Leila: female, Mr. Dunn: male }
  sentences:
    - id: s-4322-00
      speaker: Leila
      english: Mr. Dunn, I think you added my points wrong.
      korean: 던 선생님, 제 점수를 잘못 더하신 것 같아요.
    - id: s-4322-01
      speaker: Mr. Dunn
      english: Did I? Let me count them again.
      korean: 그랬니? 다시 세어 보자.
    - id: s-4322-02
      speaker: Leila
      english: You gave me a ninety, but I got three wrong.
      korean: 90점을 주셨는데 저 세 개 틀렸어요.
      notes:
        - phrase: got three wrong
          meaning: 세 개를 틀렸다
          explanation: get과 wrong 사이에 개수를 넣어요. 맞힌 것은 got three right라고 해요.
    - id: s-4322-03
      speaker: Mr. Dunn
      english: So it should be eighty-five.
      korean: 그럼 85점이어야 하네.
    - id: s-4322-04
      speaker: Mr. Dunn
      english: You know that's lower, right?
      korean: 그게 더 낮은 점수인 건 알지?
    - id: s-4322-05
      speaker: Leila
      english: I know. I thought about it all through lunch.
      korean: 알아요. 점심시간 내내 고민했어요.
      notes:
        - phrase: all through
          meaning: ~ 내내
          explanation: 처음부터 끝까지 계속이었다는 점을 during보다 강조해요.
    - id: s-4322-06
      speaker: Mr. Dunn
      english: It was my mistake, so keep the ninety.
      korean: 내 실수니까 90점 그대로 두자.
    - id: s-4322-07
      speaker: Mr. Dunn
      english: And I'm really glad you told me.
      korean: 그리고 말해 줘서 정말 기쁘구나.

- id: d-4323
  level: A2
  topic: School
  title: Graduation day photos
  voices: { Dad: male, Naomi: female, Stranger: male-2 }
  sentences:
    - id: s-4323-00
      speaker: Dad
      english: I can't believe you're graduating from college.
      korean: 네가 대학을 졸업하다니 믿기지가 않는구나.
      notes:
        - phrase: graduating from
          meaning: ~을 졸업하는
          explanation: 우리말은 '학교를 졸업하다'지만 영어는 보통 from을 넣어요.
    - id: s-4323-01
      speaker: Naomi
      english: Dad, are you crying again?
      korean: 아빠, 또 우세요?
    - id: s-4323-02
      speaker: Dad
      english: No, the sun is in my eyes.
      korean: 아니야, 햇빛이 눈부셔서 그래.
    - id: s-4323-03
      speaker: Naomi
      english: I heard you when they called my name.
      korean: 제 이름 부를 때 아빠 소리 들었어요.
    - id: s-4323-04
      speaker: Dad
      english: Was I too loud?
      korean: 너무 시끄러웠니?
    - id: s-4323-05
      speaker: Naomi
      english: You were louder than the band.
      korean: 악단보다 더 컸어요.
    - id: s-4323-06
      speaker: Stranger
      english: Would you like a picture together?
      korean: 두 분 같이 사진 찍어 드릴까요?
    - id: s-4323-07
      speaker: Dad
      english: Yes, please. Can you get the library, too?
      korean: 네, 부탁해요. 도서관도 나오게 해 주실래요?
    - id: s-4323-08
      speaker: Naomi
      english: Good idea. I spent four years in there.
      korean: 좋은 생각이에요. 저 안에서 4년을 보냈으니까요.
      notes:
        - phrase: spent
          meaning: (시간을) 보냈다
          explanation: spend는 돈뿐 아니라 시간을 쓸 때도 써요.
    - id: s-4323-09
      speaker: Naomi
      english: Wait. Dad, you wear my cap and gown.
      korean: 잠깐만요. 아빠가 제 학사모 쓰고 가운 입으세요.
      notes:
        - phrase: cap and gown
          meaning: 학사모와 졸업 가운
          explanation: 졸업식 복장을 한 묶음으로 부르는 말이라 순서를 바꾸지 않아요.
    - id: s-4323-10
      speaker: Dad
      english: Me? I never went to college.
      korean: 내가? 난 대학 문턱에도 못 가 봤는데.
    - id: s-4323-11
      speaker: Naomi
      english: You worked two jobs so I could go.
      korean: 저 대학 보내려고 일을 두 개나 하셨잖아요.
      notes:
        - phrase: worked two jobs
          meaning: 투잡을 뛰었다
          explanation: "'투잡'은 영어로 work two jobs처럼 동사와 복수형으로 말해요."
    - id: s-4323-12
      speaker: Naomi
      english: So half of this belongs to you.
      korean: 그러니까 이것의 절반은 아빠 거예요.
      notes:
        - phrase: belongs to
          meaning: ~의 것이다
          explanation: 물건이 주어이고 주인은 to 뒤에 와요. 진행형으로는 쓰지 않아요.
    - id: s-4323-13
      speaker: Dad
      english: All right. How do I look?
      korean: 그래. 어때 보이니?
    - id: s-4323-14
      speaker: Stranger
      english: Like a professor, sir. Ready?
      korean: 교수님 같으신데요. 준비되셨어요?
    - id: s-4323-15
      speaker: Dad
      english: Give me a second. It's the sun again.
      korean: 잠깐만요. 또 햇빛이 눈부시네요.
    - id: s-4323-16
      speaker: Stranger
      english: No rush. It's in my eyes, too.
      korean: 천천히 하세요. 저도 눈이 부시네요.
      notes:
        - phrase: No rush
          meaning: 서두를 것 없어요
          explanation: There's no rush를 줄인 말로, 기다려도 괜찮다는 뜻이에요.

- id: d-4324
  level: A2
  topic: School
  title: Picture day at school
  voices: { Mom: female, Jonah: male }
  sentences:
    - id: s-4324-00
      speaker: Mom
      english: Why are you wearing that old T-shirt?
      korean: 왜 그 낡은 티셔츠를 입고 있어?
    - id: s-4324-01
      speaker: Mom
      english: It's picture day, so go and change.
      korean: 오늘 학교 사진 찍는 날이니까 가서 갈아입어.
      notes:
        - phrase: change
          meaning: 옷을 갈아입다
          explanation: clothes 없이 change만 써도 옷을 갈아입는다는 뜻이 돼요.
    - id: s-4324-02
      speaker: Jonah
      english: But this is how I really look.
      korean: 하지만 이게 제 진짜 모습인데요.
    - id: s-4324-03
      speaker: Mom
      english: I know, but Grandma doesn't need to know that.
      korean: 알아, 그래도 할머니까지 아실 필요는 없잖니.

- id: d-4325
  level: A2
  topic: School
  title: Helping at the bake sale
  voices: { Denny: male, Mrs. Oh: female }
  sentences:
    - id: s-4325-00
      speaker: Denny
      english: Our class is having a bake sale on Friday.
      korean: 금요일에 우리 아이들 반에서 과자 바자회를 해요.
      notes:
        - phrase: bake sale
          meaning: 과자 바자회
          explanation: 집에서 구운 과자를 팔아 학교 기금을 모으는 미국의 흔한 행사예요.
    - id: s-4325-01
      speaker: Mrs. Oh
      english: I saw the letter, but what's it for?
      korean: 안내문은 봤는데 뭘 위한 거예요?
    - id: s-4325-02
      speaker: Denny
      english: We're raising money for new library books.
      korean: 도서관에 새 책을 들일 돈을 모으고 있어요.
      notes:
        - phrase: raising money
          meaning: 모금하는
          explanation: 목적을 위해 여럿에게서 돈을 모으는 거예요. 내 돈을 모으는 저축은 save예요.
    - id: s-4325-03
      speaker: Denny
      english: Could you bake some cookies?
      korean: 쿠키 좀 구워 오실 수 있어요?
    - id: s-4325-04
      speaker: Mrs. Oh
      english: I only use my oven to store pans.
      korean: 저는 오븐을 프라이팬 보관용으로만 써요.
    - id: s-4325-05
      speaker: Denny
      english: Then could you help sell them?
      korean: 그럼 파는 걸 도와주실래요?
    - id: s-4325-06
      speaker: Mrs. Oh
      english: That I can do. I used to run a store.
      spoken: That I can do. I yoost to run a store.
      korean: 그건 할 수 있죠. 예전에 가게를 했거든요.
      notes:
        - phrase: used to
          meaning: 예전에 ~했다
          explanation: 지금은 아니라는 뜻이 담겨 있어요. '유스터'처럼 발음해요.
    - id: s-4325-07
      speaker: Denny
      english: Wonderful. Last year we only sold half.
      korean: 잘됐네요. 작년에는 절반밖에 못 팔았어요.
    - id: s-4325-08
      speaker: Mrs. Oh
      english: This year, tell everyone to bake more.
      korean: 올해는 다들 더 구워 오라고 하세요.

- id: d-4326
  level: A2
  topic: School
  title: The online class won't open
  voices: { Harvey: male, Staff: female }
  sentences:
    - id: s-4326-00
      speaker: Harvey
      english: I can't get into my online class.
      korean: 온라인 수업에 들어갈 수가 없어요.
    - id: s-4326-01
      speaker: Staff
      english: Did you log in with your student number?
      korean: 학번으로 로그인하셨어요?
      notes:
        - phrase: student number
          meaning: 학번
          explanation: 학생 개인의 고유 번호예요. 우리말 '학번'처럼 입학 연도를 뜻하지는 않아요.
    - id: s-4326-02
      speaker: Harvey
      english: Yes, and I'm in a room, but nobody's here.
      korean: 네, 방에는 들어왔는데 아무도 없어요.
    - id: s-4326-03
      speaker: Staff
      english: Which link did you use?
      spoken: Which link did you yooz?
      korean: 어느 링크를 쓰셨어요?
    - id: s-4326-04
      speaker: Harvey
      english: The one from last week's email.
      korean: 지난주 메일에 있던 거요.
    - id: s-4326-05
      speaker: Staff
      english: The teacher sends a new one every week.
      korean: 선생님이 매주 새 링크를 보내세요.
    - id: s-4326-06
      speaker: Harvey
      english: Oh, here it is. I missed the first half.
      korean: 아, 여기 있네요. 앞부분 절반을 놓쳤어요.
    - id: s-4326-07
      speaker: Staff
      english: You can watch the recording later.
      korean: 나중에 녹화 영상을 보시면 돼요.
      notes:
        - phrase: recording
          meaning: 녹화 영상
          explanation: 영어는 녹음과 녹화를 구분하지 않고 둘 다 recording이라고 해요.

- id: d-4327
  level: A2
  topic: School
  title: Running for class president
  voices: { Zara: female, Kevin: male }
  sentences:
    - id: s-4327-00
      speaker: Zara
      english: I'm going to run for class president.
      korean: 나 반장 선거에 나갈 거야.
      notes:
        - phrase: run for
          meaning: ~에 출마하다
          explanation: 반장 선거든 대통령 선거든 후보로 나가는 것은 run for예요.
    - id: s-4327-01
      speaker: Kevin
      english: Cool! Promise them no more homework.
      korean: 멋지다! 숙제를 없애겠다고 공약해.
    - id: s-4327-02
      speaker: Zara
      english: I can't promise something I can't do.
      korean: 못 할 일을 약속할 수는 없어.
    - id: s-4327-03
      speaker: Kevin
      english: Jake is promising a swimming pool.
      korean: 제이크는 수영장을 만들겠다던데.
    - id: s-4327-04
      speaker: Zara
      english: I just want to fix the water fountain.
      korean: 난 그냥 식수대를 고치고 싶어.
      notes:
        - phrase: water fountain
          meaning: 식수대
          explanation: 학교 복도에 있는, 물이 솟아 나오는 음수대예요.
    - id: s-4327-05
      speaker: Kevin
      english: The one that sprays you in the face?
      korean: 얼굴에 물 뿜는 그거?
    - id: s-4327-06
      speaker: Zara
      english: Yes, I already talked to the principal.
      korean: 응, 교장 선생님께 벌써 말씀드렸어.
    - id: s-4327-07
      speaker: Kevin
      english: It got me twice today. You have my vote.
      korean: 나 오늘 두 번 당했어. 너 찍을게.
      notes:
        - phrase: You have my vote
          meaning: 너를 찍을게
          explanation: 선거뿐 아니라 누군가의 의견을 지지할 때도 써요.

- id: d-4328
  level: A2
  topic: School
  title: A very late library book
  voices: { Marvin: male, Librarian: female }
  sentences:
    - id: s-4328-00
      speaker: Marvin
      english: I'd like to return this. It's a bit late.
      korean: 이거 반납하려고요. 좀 늦었어요.
      notes:
        - phrase: return
          meaning: 반납하다
          explanation: return에 이미 '되돌려'라는 뜻이 있어서 back을 붙이지 않아요.
    - id: s-4328-01
      speaker: Librarian
      english: You borrowed it last semester!
      korean: 지난 학기에 빌려 가셨네요!
    - id: s-4328-02
      speaker: Marvin
      english: I know. I never had time to read it.
      korean: 그러게요. 읽을 시간이 통 없었어요.
    - id: s-4328-03
      speaker: Librarian
      english: It's called "How to Manage Your Time."
      korean: 제목이 '시간 관리하는 법'인데요.

- id: d-4329
  level: A2
  topic: School
  title: A different teacher today
  voices: { Ms. Vega: female, Ricky: male, Simon: male-2 }
  sentences:
    - id: s-4329-00
      speaker: Ms. Vega
      english: Good morning. I'm your substitute teacher today.
      korean: 안녕, 얘들아. 오늘 대신 수업할 선생님이야.
      notes:
        - phrase: substitute teacher
          meaning: 대체 교사
          explanation: 담임이 없는 날 오는 선생님이에요. 학생들은 줄여서 sub라고 불러요.
    - id: s-4329-01
      speaker: Ricky
      english: What happened to Mr. Hall?
      korean: 홀 선생님은 무슨 일 있으세요?
    - id: s-4329-02
      speaker: Ms. Vega
      english: His wife had a baby last night.
      korean: 어젯밤에 사모님이 아기를 낳으셨어.
    - id: s-4329-03
      speaker: Ms. Vega
      english: Now, where did you leave off yesterday?
      korean: 자, 어제 어디까지 했니?
      notes:
        - phrase: leave off
          meaning: (하다가) 멈추다
          explanation: 지난번에 중단한 지점을 물을 때 where와 함께 써요.
    - id: s-4329-04
      speaker: Ricky
      english: We always watch a movie on Wednesdays.
      korean: 저희 수요일엔 항상 영화 봐요.
    - id: s-4329-05
      speaker: Simon
      english: No, we don't. We have a quiz today.
      korean: 아니잖아. 오늘 쪽지 시험 있잖아.
      notes:
        - phrase: quiz
          meaning: 쪽지 시험
          explanation: 학교에서 quiz는 놀이가 아니라 점수에 들어가는 짧은 시험이에요.
    - id: s-4329-06
      speaker: Ricky
      english: Why did you tell her?
      korean: 그걸 왜 말해?
    - id: s-4329-07
      speaker: Simon
      english: Because I studied for two hours!
      korean: 난 두 시간이나 공부했단 말이야!
    - id: s-4329-08
      speaker: Ms. Vega
      english: Ricky, you can pass out the papers.
      korean: 리키, 시험지는 네가 나눠 주렴.

- id: d-4330
  level: A2
  topic: School
  title: Taking the class hamster home
  voices: { Posy: female, Dad: male }
  sentences:
    - id: s-4330-00
      speaker: Dad
      english: What's in that box, Posy?
      korean: 포지, 그 상자에 뭐가 들었니?
    - id: s-4330-01
      speaker: Posy
      english: Our class hamster. It's my turn this weekend.
      korean: 우리 반 햄스터요. 이번 주말은 제 차례예요.
    - id: s-4330-02
      speaker: Dad
      english: I don't remember saying yes to that.
      korean: 아빠는 허락한 기억이 없는데.
      notes:
        - phrase: remember saying
          meaning: 말한 것을 기억하다
          explanation: 이미 한 일을 기억할 때는 remember 뒤에 -ing형을 써요.
    - id: s-4330-03
      speaker: Posy
      english: You signed the paper during the baseball game.
      korean: 야구 보시면서 종이에 서명하셨어요.

- id: d-4331
  level: A2
  topic: School
  title: Meeting an old teacher
  voices: { Darius: male, Mrs. Kemp: female }
  sentences:
    - id: s-4331-00
      speaker: Darius
      english: Mrs. Kemp? I was in your class fifteen years ago.
      korean: 켐프 선생님? 저 15년 전에 선생님 반이었어요.
    - id: s-4331-01
      speaker: Mrs. Kemp
      english: Darius! You sat in the back and never stopped talking.
      korean: 다리우스! 뒤에 앉아서 쉬지 않고 떠들었지.
      notes:
        - phrase: stopped talking
          meaning: 말을 멈췄다
          explanation: stop 뒤에 -ing형이 오면 하던 일을 그만둔다는 뜻이에요.
    - id: s-4331-02
      speaker: Darius
      english: I'm sorry I gave you such a hard time.
      korean: 그렇게 속 썩여 드려서 죄송해요.
      notes:
        - phrase: a hard time
          meaning: 고생, 애먹음
          explanation: give와 함께 쓰면 누군가를 힘들게 한다는 뜻이에요.
    - id: s-4331-03
      speaker: Mrs. Kemp
      english: You made me laugh, too. What are you doing these days?
      korean: 웃게도 해 줬잖니. 요즘은 뭐 하고 지내니?
    - id: s-4331-04
      speaker: Darius
      english: Believe it or not, I'm a teacher.
      korean: 믿기 어려우시겠지만 저 교사예요.
      notes:
        - phrase: Believe it or not
          meaning: 믿기 어렵겠지만
          explanation: 상대가 놀랄 만한 사실을 말하기 직전에 붙여요.
    - id: s-4331-05
      speaker: Mrs. Kemp
      english: Really? Do you have a student like you?
      korean: 정말? 너 같은 학생도 있니?
    - id: s-4331-06
      speaker: Darius
      english: I have three of them.
      korean: 셋이나 있어요.
    - id: s-4331-07
      speaker: Mrs. Kemp
      english: Then let's get coffee, and you can tell me about them.
      korean: 그럼 커피 마시면서 그 아이들 얘기 좀 들려주렴.

- id: d-4332
  level: A2
  topic: School
  title: Choosing an after-school activity
  voices: { Mom: female, Hajun: male }
  sentences:
    - id: s-4332-00
      speaker: Mom
      english: You can choose one after-school activity this fall.
      korean: 이번 가을엔 방과 후 활동을 하나 고를 수 있어.
    - id: s-4332-01
      speaker: Mom
      english: Do you want to keep taking violin?
      korean: 바이올린 계속할래?
      notes:
        - phrase: keep taking
          meaning: 계속 배우다
          explanation: keep 뒤에 -ing형을 쓰면 하던 일을 이어 간다는 뜻이에요.
    - id: s-4332-02
      speaker: Hajun
      english: Not really. I only did it for you.
      korean: 별로요. 엄마 때문에 한 거였어요.
      notes:
        - phrase: Not really
          meaning: 별로요
          explanation: No라고 잘라 말하는 것보다 부드러운 부정이에요.
    - id: s-4332-03
      speaker: Mom
      english: Oh. I thought you liked it.
      korean: 아. 좋아하는 줄 알았는데.
    - id: s-4332-04
      speaker: Hajun
      english: I'm more interested in the robot club.
      korean: 전 로봇 동아리에 더 관심이 있어요.
      notes:
        - phrase: interested in
          meaning: ~에 관심 있는
          explanation: 관심을 느끼는 사람은 interested, 흥미를 주는 것은 interesting이에요.
    - id: s-4332-05
      speaker: Hajun
      english: They're building one that can play soccer.
      korean: 축구하는 로봇을 만들고 있대요.
    - id: s-4332-06
      speaker: Mom
      english: All right, robots it is. But what about the violin?
      korean: 그래, 로봇으로 하자. 그런데 바이올린은 어쩌지?
    - id: s-4332-07
      speaker: Hajun
      english: You always wanted to learn, didn't you?
      korean: 엄마가 늘 배우고 싶어 하셨잖아요?
